import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { labelOf } from '../../core/index.js';
import Awaiting from '../components/Awaiting';
import Column from '../components/Column';
import EmptyBody from '../components/EmptyBody';
import InventoryTotals from '../components/InventoryTotals';
import List from '../components/List';
import Notice from '../components/Notice';
import RejectionNotice from '../components/RejectionNotice';
import { useEvents } from '../store';
import { Inbox } from '../theme/icons';
import { totalFact } from '../utils/eventFacts';
import EventActions from './events/EventActions';
import RecordedContainer from './events/RecordedContainer';
import VoidNotice from './events/VoidNotice';
import useCodeLinks from './hooks/useCodeLinks';
import useQuery from './hooks/useQuery';
import EventSummary from './parts/EventSummary';
import Page from './parts/Page';
import ScanCatcher from './parts/ScanCatcher';
import { reportSections, unitSection } from './parts/sections';

export default function EventDetail({ route: { params } }) {
  const { t } = useTranslation();
  const { toDetail } = useCodeLinks();
  const query = useQuery(
    useCallback(() => useEvents.getState().detail(params.id), [params.id]),
    useEvents(events => events.revision),
  );
  const event = query.data;

  if (!event) {
    return (
      <Page title={t('event.title')}>
        {event === null ? (
          <EmptyBody icon={Inbox} title={t('event.gone')} />
        ) : (
          <Awaiting queries={[query]} />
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
    link: toDetail(code),
    Card: code.level === 'item' ? undefined : RecordedContainer,
  });

  return (
    <Page title={t('event.title')}>
      <List
        sections={[
          ...reportSections(t, report, toDetail),
          unitSection('codes', t('scan.scannedCodes'), event.codes, marked),
        ]}
        ListHeaderComponent={
          <Column gap="sm">
            {status === 'failed' && <RejectionNotice event={event} />}
            {status === 'pending' && <Notice text={t('event.waiting')} />}
            {event.voided && <VoidNotice {...event.voided} />}
            <EventSummary
              event={event}
              parentLink={toDetail({ key: event.parentKey })}
              more={[totalFact(t, event.totals)]}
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
      <ScanCatcher />
    </Page>
  );
}
