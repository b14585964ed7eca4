import { Text as NativeText } from 'react-native';
import { typography, useColors } from '../theme';

/** `variant` names a typography style and `color` a palette entry. */
export default function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
