import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import { space, useColors } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { TONES } from '../../theme/tones';
import useRoom from '../../theme/useRoom';

/** A tinted line of news above a list. With `onPress` it leads to the whole story. */
export default function StatusStrip({ tone, title, text, onPress }) {
  const colors = useColors();
  const { icon, text: ink, tint } = TONES[tone];
  const { short } = useRoom();
  const Line = onPress ? Touchable : View;
  return (
    <Bar aria-live="polite" style={{ backgroundColor: colors[tint] }}>
      <Line accessible style={styles.line} {...(onPress && { onPress })}>
        <Icon glyph={icon} color={ink} />
        <View style={styles.message}>
          <Text variant="value" color={ink} numberOfLines={2}>
            {title}
          </Text>
          {!(short && onPress) && (
            <Text variant="label" numberOfLines={2}>
              {text}
            </Text>
          )}
        </View>
        {onPress && <Icon glyph={ChevronRight} color={ink} />}
      </Line>
    </Bar>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  message: { flex: 1 },
});
