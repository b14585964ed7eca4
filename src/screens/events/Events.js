import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Awaiting from '../../components/feedback/Awaiting';
import EmptyState from '../../components/feedback/EmptyState';
import NoMatches from '../../components/feedback/NoMatches';
import List from '../../components/layout/List';
import ListItem from '../../components/layout/ListItem';
import { useEvents } from '../../store';
import { Inbox } from '../../theme/icons';
import useQuery from '../page/useQuery';
import EventCard from './EventCard';

const PAGE = 30;

/** The events that pass the optional filters, newest first, fetched as the list is scrolled. */
export default function Events({ op, status, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(
    useCallback(
      () => useEvents.getState().list({ op, status, text, limit }),
      [op, status, text, limit],
    ),
    useEvents(events => events.revision),
  );
  const open = useCallback(
    id => navigation.navigate('EventDetail', { id }),
    [navigation],
  );

  if (!query.data) {
    return <Awaiting queries={[query]} />;
  }
  const noneAtAll = status ? t(`events.none.${status}`) : t('events.empty');
  return (
    <List
      data={query.data}
      renderItem={({ item }) => (
        <ListItem>
          <EventCard event={item} onOpen={open} />
        </ListItem>
      )}
      onEndReached={() => query.data.length === limit && setLimit(limit * 2)}
      ListEmptyComponent={
        text ? (
          <NoMatches text={t('events.noMatchesHelp')} />
        ) : (
          <EmptyState
            icon={Inbox}
            title={op ? t('events.emptyFiltered') : noneAtAll}
            text={!status && t('events.emptyHelp')}
          />
        )
      }
    />
  );
}
