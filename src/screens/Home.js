import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OPERATION_NAMES } from '../../core/index.js';
import Column from '../components/Column';
import CountCard from '../components/CountCard';
import Frame from '../components/Frame';
import { OPERATION_ICONS } from '../components/glyphs';
import Grid from '../components/Grid';
import HomeBand from '../components/HomeBand';
import {
  Boxes,
  CircleX,
  Clock,
  ListChecks,
  ScanBarcode,
  Warehouse,
} from '../components/icons';
import LinkRow from '../components/LinkRow';
import Notice from '../components/Notice';
import RoundButton, { ROUND_BUTTON_ROOM } from '../components/RoundButton';
import Tile from '../components/Tile';
import useContentStyle from '../components/useContentStyle';
import {
  useDraft,
  useEvents,
  useReference,
  useSession,
  useStock,
  useSync,
} from '../store';
import { formatDateTime, formatNumber, joinParts } from '../utils/format';
import { showToast } from '../utils/toast';
import useAction from './hooks/useAction';
import useOpenEvent from './hooks/useOpenEvent';
import useSyncStatus from './hooks/useSyncStatus';

// Older drafts are in the Event list.
const DRAFTS_SHOWN = 3;

export default function Home({ navigation }) {
  const { t } = useTranslation();
  const content = useContentStyle();
  const userName = useSession(session => session.user?.name);
  const location = useReference(reference => reference.location.name);
  const enabledOps = useReference(reference => reference.config.enabledOps);
  const lastSyncAt = useSync(sync => sync.lastSyncAt);
  const inStockCount = useStock(stock => stock.inStockCount);
  const { pendingCount, failedCount, drafts } = useEvents();
  const [resume] = useOpenEvent();
  const [begin] = useAction(async op => {
    await useDraft.getState().begin(op);
    navigation.navigate('Preparation');
  });
  const [syncNow] = useAction(async () => {
    if (await useSync.getState().sync()) {
      showToast('success', t('sync.done'));
    } else {
      showToast('warning', t('sync.unreachable'));
    }
  });
  const open = screen => () => navigation.navigate(screen);

  return (
    <Frame>
      <ScrollView bounces={false} contentContainerStyle={styles.scroll}>
        <HomeBand
          userName={userName}
          location={location}
          sync={useSyncStatus()}
          lastSync={
            lastSyncAt
              ? t('sync.last', { time: formatDateTime(t, lastSyncAt) })
              : t('sync.never')
          }
          onSync={syncNow}
          onSettings={open('Settings')}
        />
        <Column gap="sm" style={content}>
          {drafts
            .slice(0, DRAFTS_SHOWN)
            .map(({ id, op, docNumber, codeCount }) => (
              <LinkRow
                key={id}
                icon={OPERATION_ICONS[op]}
                tone="warning"
                title={t('home.resume', { op: t(`op.${op}`) })}
                text={joinParts(
                  docNumber,
                  t('code.count', { count: codeCount }),
                )}
                onPress={() => resume(id)}
              />
            ))}
          {enabledOps.length === 0 && (
            <Notice
              title={t('home.noOperations')}
              text={t('home.noOperationsHelp')}
            />
          )}
          <Grid>
            {OPERATION_NAMES.filter(op => enabledOps.includes(op)).map(op => (
              <Tile
                key={op}
                icon={OPERATION_ICONS[op]}
                label={t(`op.${op}`)}
                onPress={() => begin(op)}
              />
            ))}
            <Tile
              icon={ListChecks}
              tone="info"
              label={t('events.title')}
              onPress={open('EventList')}
            />
            <Tile
              icon={Boxes}
              tone="info"
              label={t('stock.title')}
              onPress={open('Stock')}
            />
          </Grid>
          <Grid>
            <CountCard
              icon={Clock}
              label={t('home.pending')}
              count={formatNumber(t, pendingCount)}
              tone={pendingCount > 0 ? 'warning' : 'info'}
              onPress={open('EventList')}
            />
            <CountCard
              icon={CircleX}
              label={t('home.failed')}
              count={formatNumber(t, failedCount)}
              tone={failedCount > 0 ? 'danger' : 'info'}
              onPress={open('EventList')}
            />
            <CountCard
              icon={Warehouse}
              label={t('state.inStock')}
              count={formatNumber(t, inStockCount)}
              onPress={open('Stock')}
            />
          </Grid>
        </Column>
      </ScrollView>
      <RoundButton
        icon={ScanBarcode}
        label={t('lookup.title')}
        onPress={open('Lookup')}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  scroll: { paddingBottom: ROUND_BUTTON_ROOM },
});
