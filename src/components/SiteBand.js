import { View } from 'react-native';
import Mark from '../assets/mark.svg';
import { FIXED_BAR_TEXT_SCALE, sizes, space, themedStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** The header's navy band: where the phone is, and whether its work has reached the server. */
export default function SiteBand({ location, sync }) {
  const styles = useStyles();
  const text = {
    numberOfLines: 1,
    maxFontSizeMultiplier: FIXED_BAR_TEXT_SCALE,
  };
  return (
    <View style={styles.band}>
      <Mark width={sizes.icon} height={sizes.icon} aria-hidden />
      <Text variant="value" color="onBand" style={styles.location} {...text}>
        {location}
      </Text>
      <Icon glyph={sync.icon} size="iconSmall" color="onBandMuted" />
      <Text variant="label" color="onBandMuted" {...text}>
        {sync.label}
      </Text>
    </View>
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
