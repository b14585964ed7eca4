import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  fonts,
  fontSizes,
  radii,
  sizes,
  space,
  TextScaleLimit,
  themedStyles,
  useColors,
} from '../../theme';
import IconButton from '../buttons/IconButton';
import Icon from '../display/Icon';

/** A rounded text box. `action` is IconButton props; the rest go to TextInput. */
export default function Input({
  label,
  icon,
  action,
  invalid,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {icon && <Icon glyph={icon} color="textMuted" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={useContext(TextScaleLimit)}
        placeholderTextColor={colors.textMuted}
        style={styles.text}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {action && <IconButton color="primary" {...action} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: sizes.line,
    borderColor: colors.line,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    fontFamily: fonts.semiBold,
    fontSize: fontSizes.body,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
