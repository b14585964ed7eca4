import { View } from 'react-native';
import { radii, sizes, space, themedStyles } from '../../theme';
import Touchable from '../buttons/Touchable';
import Text from '../display/Text';

/** A few `{ value, label }` options side by side. */
export default function RadioGroup({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            style={styles.option}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.ring, checked && styles.checked]} />
            <Text variant={checked ? 'value' : 'small'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  ring: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    borderWidth: space.xxs,
    borderColor: colors.outline,
  },
  checked: { borderWidth: sizes.edge, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
