import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Awaiting from '../../components/Awaiting';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import { Inbox } from '../../components/icons';
import List from '../../components/List';
import ListItem from '../../components/ListItem';
import { useEvents } from '../../store';
import useQuery from '../hooks/useQuery';

const PAGE = 30;

/** The events of one operation or of all, newest first, fetched as the list is scrolled. */
export default function Events({ op }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(
    useCallback(() => useEvents.getState().list({ op, limit }), [op, limit]),
    useEvents(events => events.revision),
  );
  const open = useCallback(
    id => navigation.navigate('EventDetail', { id }),
    [navigation],
  );

  if (!query.data) {
    return <Awaiting query={query} />;
  }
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
        <EmptyState
          icon={Inbox}
          title={op ? t('events.emptyFiltered') : t('events.empty')}
          text={t('events.emptyHelp')}
        />
      }
    />
  );
}
