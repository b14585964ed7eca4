import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { labelOf } from '../../core/index.js';
import Awaiting from '../components/Awaiting';
import Column from '../components/Column';
import EmptyState from '../components/EmptyState';
import { Inbox } from '../components/icons';
import InventoryTotals from '../components/InventoryTotals';
import List from '../components/List';
import Notice from '../components/Notice';
import { useEvents } from '../store';
import EventActions from './events/EventActions';
import useQuery from './hooks/useQuery';
import EventSummary from './parts/EventSummary';
import Page from './parts/Page';
import { reportSections, unitSection } from './parts/sections';

export default function EventDetail({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useQuery(
    useCallback(() => useEvents.getState().detail(params.id), [params.id]),
    useEvents(events => events.revision),
  );
  const event = query.data;

  if (!event) {
    return (
      <Page title={t('event.title')}>
        {event === null ? (
          <EmptyState icon={Inbox} title={t('event.gone')} />
        ) : (
          <Awaiting query={query} />
        )}
      </Page>
    );
  }

  const { status, flags, errorKeys, report } = event;
  const marked = code => ({
    code: {
      ...code,
      warnings: flags
        .filter(({ keys }) => keys.includes(code.key))
        .map(({ flag }) => flag),
      problem: errorKeys.includes(code.key) ? 'rejected' : undefined,
    },
    link: { onPress: () => navigation.push('Lookup', { code: code.key }) },
  });

  return (
    <Page title={t('event.title')}>
      <List
        sections={[
          ...reportSections(t, report),
          unitSection('codes', t('scan.scannedCodes'), event.codes, marked),
        ]}
        ListHeaderComponent={
          <Column gap="sm">
            {status === 'failed' && (
              <Notice
                tone="danger"
                title={t('event.rejected')}
                text={event.error}
              />
            )}
            {status === 'pending' && <Notice text={t('event.waiting')} />}
            <EventSummary
              event={event}
              time={event.listedAt}
              count={event.codeCount}
            />
            {report && <InventoryTotals report={report} />}
            {flags.map(({ flag, count, keys }) => (
              <Notice
                key={flag}
                tone="warning"
                title={t(`flag.${flag}`)}
                text={
                  keys.length > 0 &&
                  (count === 1 ? labelOf(keys[0]) : t('code.count', { count }))
                }
              />
            ))}
          </Column>
        }
      />
      <EventActions event={event} />
    </Page>
  );
}
