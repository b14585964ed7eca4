import { Pressable, StyleSheet } from 'react-native';
import { pressedStyle, sizes } from '../../theme';
import { noteTap } from './lastTap';

/**
 * Whatever can be tapped: large enough for a glove, and dimmed while pressed. A
 * double tap counts once, unless the control `repeats`, as a key does.
 */
export default function Touchable({
  style,
  role = 'button',
  repeats,
  onPress,
  ...props
}) {
  function press(event) {
    if (!repeats) {
      noteTap(event);
    }
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      onPress={press}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
});
