import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import { ScanBarcode } from '../components/icons';
import ManualEntry from '../components/ManualEntry';
import Strip from '../components/Strip';
import { useSettings } from '../store';
import useReader from './hooks/useReader';
import useScanModeAction from './hooks/useScanModeAction';
import CodeTree from './lookup/CodeTree';
import Page from './parts/Page';
import Scanner from './parts/Scanner';

/** Shows the `code` that another screen names, or else whatever is scanned here. */
export default function Lookup({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { code, scanned } = params;
  const usesCamera = useSettings(settings => settings.scanMode === 'camera');
  const modeAction = useScanModeAction();
  const onRead = useReader(({ key, kind }) =>
    key ? navigation.setParams({ scanned: key }) : kind,
  );

  if (code) {
    return (
      <Page title={t('lookup.details')}>
        <CodeTree key={code} code={code} />
      </Page>
    );
  }
  return (
    <Page compact title={t('lookup.title')} action={modeAction}>
      <Scanner
        caption={t('scanner.aim')}
        fallback={t('scanner.typeInstead')}
        onRead={onRead}
      />
      {usesCamera && (
        <Strip>
          <ManualEntry
            submitLabel={t('lookup.submit')}
            onSubmit={text => onRead({ text, source: 'typed' })}
          />
        </Strip>
      )}
      {scanned ? (
        <CodeTree key={scanned} code={scanned} />
      ) : (
        <EmptyState
          icon={ScanBarcode}
          title={t('lookup.empty')}
          text={t('lookup.emptyHelp')}
        />
      )}
    </Page>
  );
}
