import Mark from '../../assets/mark.svg';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import { useReference } from '../../store';
import { sizes, space, themedStyles } from '../../theme';
import useSyncStatus from './useSyncStatus';

/** The header's navy band: where the phone is, and whether its work has reached the server. */
export default function SiteBand() {
  const location = useReference(reference => reference.location.name);
  const sync = useSyncStatus();
  const styles = useStyles();
  return (
    <Bar style={styles.band}>
      <Mark width={sizes.icon} height={sizes.icon} aria-hidden />
      <Text
        variant="value"
        color="onBand"
        style={styles.location}
        numberOfLines={1}
      >
        {location}
      </Text>
      <Icon glyph={sync.icon} size="iconSmall" color="onBandMuted" />
      <Text variant="label" color="onBandMuted" numberOfLines={1}>
        {sync.label}
      </Text>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.navy,
  },
  location: { flex: 1 },
}));
