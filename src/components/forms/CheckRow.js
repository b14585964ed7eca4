import Checkbox from '../../device/Checkbox';
import { radii, sizes, space, themedStyles, useColors } from '../../theme';
import Touchable from '../buttons/Touchable';

/** A row of a selection table; `head` is the one that selects all. */
export default function CheckRow({
  label,
  checked,
  head,
  onChange,
  children,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={[styles.row, checked && styles.checked, head && styles.head]}
      onPress={() => onChange(!checked)}
      {...props}
    >
      <Checkbox value={checked} color={colors.primary} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: sizes.line,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.mint },
  head: { borderColor: colors.infoTint, backgroundColor: colors.infoTint },
}));
