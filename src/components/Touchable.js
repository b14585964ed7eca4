import { Pressable, StyleSheet } from 'react-native';
import { pressedStyle, sizes } from '../theme';

/** Whatever can be tapped: large enough for a glove, and dimmed while pressed. */
export default function Touchable({ style, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
});
