import { useTranslation } from 'react-i18next';
import CodeTree from './codes/CodeTree';
import Page from './page/Page';
import ScanCatcher from './reader/ScanCatcher';

export default function CodeDetail({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Page compact title={t('lookup.details')}>
      <CodeTree code={params.code} />
      <ScanCatcher />
    </Page>
  );
}
