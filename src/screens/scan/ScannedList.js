import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import List from '../../components/layout/List';
import { useDraft } from '../../store';
import ArrivingRow from './ArrivingRow';
import Rejection from './Rejection';
import ScannedRow from './ScannedRow';
import useListedRows from './useListedRows';

const renderRow = ({ item }) => <ScannedRow row={item} />;

export default function ScannedList() {
  const { t } = useTranslation();
  const wasRejected = useDraft(draft => Boolean(draft.event?.error));
  const rows = useListedRows();
  const list = useRef(null);
  const scrolled = useRef(false);

  // An operator who has scrolled down must still see each new scan arrive.
  const newest = rows[0]?.key;
  useEffect(() => {
    if (scrolled.current) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newest]);

  return (
    <View style={styles.room}>
      <ArrivingRow newestListed={newest} />
      <List
        ref={list}
        aria-label={t('scan.scannedCodes')}
        style={styles.list}
        data={rows}
        renderItem={renderRow}
        onScroll={event => {
          scrolled.current = event.nativeEvent.contentOffset.y > 0;
        }}
        ListHeaderComponent={wasRejected ? <Rejection /> : null}
        ListEmptyComponent={
          <EmptyState title={t('scan.empty')} text={t('scan.emptyHelp')} />
        }
      />
    </View>
  );
}

// An arriving row pushes the list down whole, so none of its rows is laid out again.
const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  list: { height: '100%', flexShrink: 0 },
});
