import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OPERATION_NAMES } from '../../core/index.js';
import Tabs from '../components/layout/Tabs';
import Events from './events/Events';
import Page from './page/Page';
import SearchField from './reader/SearchField';

/** Every event, or those with the route's `status`. */
export default function EventList({ route: { params: { status } = {} } }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const [text, setText] = useState('');
  const tabs = [
    { key: 'all', title: t('common.all') },
    ...OPERATION_NAMES.map(op => ({ key: op, title: t(`op.${op}`) })),
  ];
  return (
    <Page title={status ? t(`events.only.${status}`) : t('events.title')}>
      <SearchField
        label={t('events.search')}
        placeholder={t('events.searchHint')}
        value={text}
        onChange={setText}
      />
      <Tabs tabs={tabs} value={tab} onChange={setTab}>
        <Events
          status={status}
          op={tab === 'all' ? undefined : tab}
          text={text.trim()}
        />
      </Tabs>
    </Page>
  );
}
