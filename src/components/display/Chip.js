import { StyleSheet, View } from 'react-native';
import { radii, space, useColors } from '../../theme';
import { TONES } from '../../theme/tones';
import Icon from './Icon';
import Text from './Text';

export default function Chip({
  label,
  tone = 'info',
  icon = TONES[tone].icon,
}) {
  const colors = useColors();
  const { text, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      <Icon glyph={icon} size="iconSmall" color={text} />
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
