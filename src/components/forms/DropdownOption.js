import { sizes, space, themedStyles } from '../../theme';
import { Check } from '../../theme/icons';
import { useLastTap } from '../buttons/lastTap';
import Touchable from '../buttons/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Column from '../layout/Column';

/** A row of Dropdown's list, with the props that the picker gives to `renderListItem`. */
export default function DropdownOption({ item, isSelected, onPress }) {
  const styles = useStyles();
  // The picker's modal covers the DoubleTapGuard, and has no place for another.
  const isTooSoon = useLastTap(tap => tap !== null);
  return (
    <Touchable
      role="radio"
      aria-label={item.label}
      accessibilityHint={item.detail}
      aria-checked={isSelected}
      disabled={isTooSoon}
      style={[styles.option, isSelected && styles.chosen]}
      onPress={() => onPress(item)}
    >
      <Column gap="xxs" grow>
        <Text variant={isSelected ? 'strong' : 'body'}>{item.label}</Text>
        {item.detail ? (
          <Text variant="label" color="textMuted">
            {item.detail}
          </Text>
        ) : null}
      </Column>
      {isSelected && <Icon glyph={Check} color="primary" />}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.line,
  },
  chosen: { backgroundColor: colors.mint },
}));
