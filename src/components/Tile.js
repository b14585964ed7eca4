import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, space } from '../theme';
import Badge from './Badge';
import Card from './Card';
import Text from './Text';
import useShortWindow from './useShortWindow';

export default function Tile({ icon, tone, label, onPress }) {
  const short = useShortWindow();
  const narrow = useWindowDimensions().width < sizes.narrowWindow;
  return (
    <Card
      aria-label={label}
      style={[styles.tile, short && styles.short]}
      onPress={onPress}
    >
      <Badge icon={icon} tone={tone} />
      <Text
        variant={narrow ? 'label' : 'value'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxs,
    paddingVertical: space.xl,
  },
  short: { gap: space.xs, paddingVertical: space.sm },
});
