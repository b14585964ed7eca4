import { useTranslation } from 'react-i18next';
import Mark from '../assets/mark.svg';
import { radii, sizes, space, themedStyles } from '../theme';
import { RefreshCw, Settings } from '../theme/icons';
import Bar from './Bar';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const OVERLAP = space.xxl + space.lg;

/** Home's navy band. What follows it overlaps its lower edge. */
export default function HomeBand({
  userName,
  location,
  sync,
  lastSync,
  onSync,
  onSettings,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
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
            onPress={onSettings}
          />
        </Row>
        <Touchable
          aria-label={`${t('sync.now')}. ${sync.label}. ${lastSync}`}
          style={styles.sync}
          onPress={onSync}
        >
          <Icon glyph={sync.icon} color="onBand" />
          <Column gap="xxs" grow>
            <Text variant="value" color="onBand">
              {sync.label}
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
