import { sizes, space, themedStyles } from '../theme';
import { Check } from '../theme/icons';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row of Dropdown's list, with the props that the picker gives to `renderListItem`. */
export default function DropdownOption({ item, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.chosen]}
      onPress={() => onPress(item)}
    >
      <Text variant={isSelected ? 'strong' : 'body'} style={styles.label}>
        {item.label}
      </Text>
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
  label: { flex: 1 },
}));
