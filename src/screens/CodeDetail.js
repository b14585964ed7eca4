import { useTranslation } from 'react-i18next';
import CodeTree from './parts/CodeTree';
import Page from './parts/Page';
import ScanCatcher from './parts/ScanCatcher';

export default function CodeDetail({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Page compact title={t('lookup.details')}>
      <CodeTree code={params.code} />
      <ScanCatcher />
    </Page>
  );
}
