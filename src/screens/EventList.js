import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OPERATION_NAMES } from '../../core/index.js';
import Tabs from '../components/Tabs';
import Events from './events/Events';
import Page from './parts/Page';

export default function EventList() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const tabs = [
    { key: 'all', title: t('common.all') },
    ...OPERATION_NAMES.map(op => ({ key: op, title: t(`op.${op}`) })),
  ];
  return (
    <Page title={t('events.title')}>
      <Tabs scrolls tabs={tabs} value={tab} onChange={setTab}>
        <Events op={tab === 'all' ? undefined : tab} />
      </Tabs>
    </Page>
  );
}
