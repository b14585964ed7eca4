import { View } from 'react-native';
import { radii, sizes, themedStyles, useColors } from '../../theme';
import { TONES } from '../../theme/tones';

export default function Meter({ label, value, max, tone = 'info' }) {
  const styles = useStyles();
  const colors = useColors();
  const share = max > 0 ? Math.min(value / max, 1) : 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${share * 100}%`,
            backgroundColor: colors[TONES[tone].solid],
          },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: sizes.progress,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
