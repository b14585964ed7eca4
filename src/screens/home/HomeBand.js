import { useTranslation } from 'react-i18next';
import Mark from '../../assets/mark.svg';
import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { radii, sizes, space, themedStyles } from '../../theme';
import { RefreshCw, Settings } from '../../theme/icons';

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
