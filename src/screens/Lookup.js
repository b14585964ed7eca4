import { useTranslation } from 'react-i18next';
import EmptyBody from '../components/feedback/EmptyBody';
import Strip from '../components/layout/Strip';
import { ScanBarcode } from '../theme/icons';
import CodeTree from './codes/CodeTree';
import ReceiveFooter from './deliveries/ReceiveFooter';
import Page from './page/Page';
import ManualEntry from './reader/ManualEntry';
import Scanner from './reader/Scanner';
import useCameraAction from './reader/useCameraAction';
import useReader from './reader/useReader';

export default function Lookup({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  // In the route, so that it outlasts a lock.
  const { scanned, read } = params;
  const onRead = useReader(({ key, kind }, newRead) =>
    key ? navigation.setParams({ scanned: key, read: newRead }) : kind,
  );

  return (
    <Page compact title={t('lookup.title')} action={useCameraAction()}>
      <Scanner
        caption={t('scanner.aim')}
        fallback={t('scanner.typeInstead')}
        onRead={onRead}
      />
      <Strip>
        <ManualEntry
          submitLabel={t('lookup.submit')}
          onSubmit={text => onRead({ text, source: 'typed' })}
          onRead={onRead}
        />
      </Strip>
      {scanned ? (
        <CodeTree key={scanned} code={scanned} />
      ) : (
        <EmptyBody
          icon={ScanBarcode}
          title={t('lookup.empty')}
          text={t('lookup.emptyHelp')}
        />
      )}
      {scanned && <ReceiveFooter code={scanned} read={read} />}
    </Page>
  );
}
