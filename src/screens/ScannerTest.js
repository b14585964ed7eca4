import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../components/display/Text';
import EmptyBody from '../components/feedback/EmptyBody';
import Notice from '../components/feedback/Notice';
import Body from '../components/layout/Body';
import Card from '../components/layout/Card';
import { buzz, useSettings } from '../store';
import { ScanBarcode } from '../theme/icons';
import { subjectText } from '../utils/scanMessages';
import Page from './page/Page';
import ScanCatcher from './reader/ScanCatcher';

// In the order shown, so that a small screen starts with what must change.
const TONES = { fault: 'danger', advice: 'info', works: 'success' };

const byGrade = findings =>
  Object.keys(TONES).flatMap(grade =>
    findings.filter(finding => finding.grade === grade),
  );

/** Says, from a scan of the test barcode, what works and what to change. */
export default function ScannerTest() {
  const { t } = useTranslation();
  const [result, setResult] = useState();

  function onRead(read) {
    const findings = useSettings.getState().testScanner(read);
    const hasFault = findings.some(({ grade }) => grade === 'fault');
    buzz(hasFault ? 'refused' : 'accepted');
    setResult({ text: read.text, findings, hasFault });
  }

  return (
    <Page compact title={t('scannerTest.title')}>
      {result ? (
        <Body>
          <Card
            title={
              result.hasFault ? t('scannerTest.change') : t('scannerTest.ready')
            }
          >
            {byGrade(result.findings).map(({ finding, grade }) => (
              <Notice
                key={finding}
                tone={TONES[grade]}
                title={t(`scannerFinding.${finding}`)}
                text={grade !== 'works' && t(`scannerRemedy.${finding}`)}
              />
            ))}
          </Card>
          <Card title={t('scannerTest.received')}>
            <Text>{subjectText(result)}</Text>
          </Card>
        </Body>
      ) : (
        <EmptyBody
          icon={ScanBarcode}
          title={t('scannerTest.scan')}
          text={t('scannerTest.where')}
        />
      )}
      <ScanCatcher onRead={onRead} />
    </Page>
  );
}
