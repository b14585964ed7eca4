import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

/** `worded` writes the label beside the icon. */
export default function IconButton({
  icon,
  label,
  color,
  size,
  worded,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, worded && styles.worded, style]}
      {...props}
    >
      <Icon glyph={icon} color={color} size={size} />
      {worded && (
        <Text variant="value" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  worded: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
});
