import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { labelOf } from '../../core/index.js';
import Awaiting from '../components/feedback/Awaiting';
import EmptyBody from '../components/feedback/EmptyBody';
import Notice from '../components/feedback/Notice';
import Column from '../components/layout/Column';
import List from '../components/layout/List';
import { useEvents } from '../store';
import { Inbox } from '../theme/icons';
import { unitSection } from './codes/unitSection';
import useCodeLinks from './codes/useCodeLinks';
import InventoryTotals from './counts/InventoryTotals';
import { reportSections } from './counts/reportSections';
import EventActions from './events/EventActions';
import { totalFact } from './events/eventFacts';
import EventSummary from './events/EventSummary';
import RecordedContainer from './events/RecordedContainer';
import RejectionNotice from './events/RejectionNotice';
import VoidNotice from './events/VoidNotice';
import Page from './page/Page';
import useQuery from './page/useQuery';
import ScanCatcher from './reader/ScanCatcher';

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
