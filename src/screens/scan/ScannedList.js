import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import List from '../../components/layout/List';
import { useDraft } from '../../store';
import { space } from '../../theme';
import ArrivingRow from './ArrivingRow';
import Rejection from './Rejection';
import ScannedRow from './ScannedRow';
import useListedRows from './useListedRows';

const renderRow = ({ item }) => <ScannedRow row={item} />;

export default function ScannedList() {
  const { t } = useTranslation();
  const rows = useListedRows();
  const wasRejected = useDraft(draft => Boolean(draft.event?.error));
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
    <List
      ref={list}
      aria-label={t('scan.scannedCodes')}
      data={rows}
      renderItem={renderRow}
      onScroll={event => {
        scrolled.current = event.nativeEvent.contentOffset.y > 0;
      }}
      ListHeaderComponent={
        <>
          {wasRejected && (
            <View style={styles.rejection}>
              <Rejection />
            </View>
          )}
          <ArrivingRow newestListed={newest} />
        </>
      }
      ListHeaderComponentStyle={null}
      ListEmptyComponent={
        <EmptyState title={t('scan.empty')} text={t('scan.emptyHelp')} />
      }
    />
  );
}

const styles = StyleSheet.create({ rejection: { paddingBottom: space.sm } });
