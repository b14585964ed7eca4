import { StyleSheet } from 'react-native';
import Badge from '../../components/display/Badge';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import { space } from '../../theme';
import useRoom from '../../theme/useRoom';

export default function Tile({ icon, tone, label, onPress }) {
  const { short, narrow, largeText } = useRoom();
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
        // The longest label fills a tile, so it grows only when the tile does.
        maxFontSizeMultiplier={largeText ? 1.5 : 1}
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
