import { StyleSheet, Switch, View } from 'react-native';
import { space, useColors } from '../../theme';
import Touchable from '../buttons/Touchable';
import Text from '../display/Text';

export default function SwitchRow({ label, value, onChange }) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Text variant="value" style={styles.label}>
        {label}
      </Text>
      <View aria-hidden style={styles.display}>
        <Switch
          value={value}
          thumbColor={colors.onBand}
          trackColor={{ false: colors.outline, true: colors.success }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  display: { pointerEvents: 'none' },
});
