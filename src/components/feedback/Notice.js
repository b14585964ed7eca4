import { StyleSheet, View } from 'react-native';
import { radii, space, useColors } from '../../theme';
import { TONES } from '../../theme/tones';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Column from '../layout/Column';

export default function Notice({ tone = 'info', title, text, children }) {
  const colors = useColors();
  const { icon, text: ink, tint } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <View style={styles.message}>
        <Icon glyph={icon} color={ink} />
        <Column gap="xxs" grow>
          {title ? (
            <Text variant="value" color={ink}>
              {title}
            </Text>
          ) : null}
          {text ? <Text variant="small">{text}</Text> : null}
        </Column>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: space.sm },
});
