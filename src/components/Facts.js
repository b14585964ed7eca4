import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Text from './Text';

/** Two columns of `{ label, value, wide }`. A fact with no value is left out. */
export default function Facts({ facts }) {
  return (
    <View style={styles.grid}>
      {facts
        .filter(({ value }) => value || value === 0)
        .map(({ label, value, wide }) => (
          <View key={label} style={[styles.fact, wide && styles.wide]}>
            <Text variant="label" color="textMuted">
              {label}
            </Text>
            <Text variant="value">{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  fact: { width: '50%', paddingRight: space.sm },
  wide: { width: '100%' },
});
