import { StyleSheet, View } from 'react-native';
import { radii, sizes, useColors } from '../../theme';
import { TONES } from '../../theme/tones';
import Icon from './Icon';

/** An icon on a tinted square, mint unless given a tone. */
export default function Badge({ icon, tone }) {
  const colors = useColors();
  const { text = 'primary', tint = 'mint' } = TONES[tone] ?? {};
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Icon glyph={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
