import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Mark from '../../assets/mark.svg';
import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { useReference, useSession, useSync } from '../../store';
import { radii, sizes, space, themedStyles } from '../../theme';
import { RefreshCw, Settings } from '../../theme/icons';
import { formatDateTime } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useAction from '../page/useAction';
import useSyncStatus from '../page/useSyncStatus';

const OVERLAP = space.xxl + space.lg;

/** Home's navy band. What follows it overlaps its lower edge. */
export default function HomeBand() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const userName = useSession(session => session.user?.name);
  const location = useReference(reference => reference.location.name);
  const lastSyncAt = useSync(sync => sync.lastSyncAt);
  const status = useSyncStatus();
  const lastSync = lastSyncAt
    ? t('sync.last', { time: formatDateTime(t, lastSyncAt) })
    : t('sync.never');
  const [syncNow] = useAction(async () => {
    if (await useSync.getState().sync()) {
      showToast('success', t('sync.done'));
    } else {
      showToast('warning', t('sync.unreachable'));
    }
  });
  return (
    <Bar style={styles.band}>
      <Column style={styles.column}>
        <Row gap="md">
          <Mark width={sizes.badge} height={sizes.badge} aria-hidden />
          <Column gap="xxs" grow>
            <Text variant="small" color="onBandMuted" numberOfLines={1}>
              {t('home.greeting', { name: userName })}
            </Text>
            <Text
              role="heading"
              variant="title"
              color="onBand"
              numberOfLines={3}
            >
              {location}
            </Text>
          </Column>
          <IconButton
            icon={Settings}
            color="onBand"
            label={t('settings.title')}
            onPress={() => navigate('Settings')}
          />
        </Row>
        <Touchable
          aria-label={`${t('sync.now')}. ${status.label}. ${lastSync}`}
          style={styles.sync}
          onPress={syncNow}
        >
          <Icon glyph={status.icon} color="onBand" />
          <Column gap="xxs" grow>
            <Text variant="value" color="onBand">
              {status.label}
            </Text>
            <Text variant="label" color="onBandMuted">
              {lastSync}
            </Text>
          </Column>
          <Icon glyph={RefreshCw} size="iconSmall" color="onBandMuted" />
        </Touchable>
      </Column>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: OVERLAP + space.xs,
    marginBottom: -OVERLAP,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.navy,
  },
  column: {
    width: '100%',
    maxWidth: sizes.content,
    paddingHorizontal: space.md,
  },
  sync: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.bandTint,
  },
}));
