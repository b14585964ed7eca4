import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Tabs from '../components/layout/Tabs';
import { useReference } from '../store';
import { STATE_LOOKS } from '../theme/glyphs';
import { ClipboardList } from '../theme/icons';
import Page from './page/Page';
import useBeginEvent from './preparation/useBeginEvent';
import SearchField from './reader/SearchField';
import StockList from './stock/StockList';

export default function Stock() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('inStock');
  const [text, setText] = useState('');
  const [begin] = useBeginEvent();
  const mayCount = useReference(({ config }) =>
    config.enabledOps.includes('inventory'),
  );
  const tabs = [
    ...Object.keys(STATE_LOOKS).map(state => ({
      key: state,
      title: t(`state.${state}`),
    })),
    { key: 'all', title: t('common.all') },
  ];

  return (
    <Page
      title={t('stock.title')}
      action={
        mayCount && {
          icon: ClipboardList,
          label: t('op.inventory'),
          worded: true,
          onPress: () => begin('inventory'),
        }
      }
    >
      <SearchField
        label={t('stock.search')}
        placeholder={t('stock.searchHint')}
        value={text}
        onChange={setText}
      />
      <Tabs tabs={tabs} value={tab} onChange={setTab}>
        <StockList state={tab === 'all' ? undefined : tab} text={text} />
      </Tabs>
    </Page>
  );
}
