import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { TextScaleLimit, typography, useColors } from '../../theme';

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
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
