import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Awaiting from '../../components/Awaiting';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import List from '../../components/List';
import ListItem from '../../components/ListItem';
import NoMatches from '../../components/NoMatches';
import { useEvents } from '../../store';
import { Inbox } from '../../theme/icons';
import useQuery from '../hooks/useQuery';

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
