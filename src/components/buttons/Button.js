import { ActivityIndicator, StyleSheet } from 'react-native';
import Gradient from '../../device/Gradient';
import {
  FIXED_BAR_TEXT_SCALE,
  radii,
  sizes,
  space,
  themedStyles,
  useColors,
} from '../../theme';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

const INK = {
  primary: 'onPrimary',
  outline: 'primary',
  danger: 'dangerText',
  link: 'link',
};

export default function Button({
  label,
  kind = 'primary',
  icon,
  disabled = false,
  busy = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const ink = disabled ? 'onDisabled' : INK[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      {kind === 'primary' && !disabled && (
        <Gradient
          colors={[colors.primaryGloss, colors.primary]}
          locations={[0, 0.6]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text
        variant="strong"
        color={ink}
        maxFontSizeMultiplier={FIXED_BAR_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  outline: {
    backgroundColor: colors.card,
    borderWidth: sizes.line,
    borderColor: colors.primary,
  },
  danger: {
    backgroundColor: colors.card,
    borderWidth: sizes.line,
    borderColor: colors.dangerText,
  },
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
}));
