import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Touchable from '../buttons/Touchable';
import LinkText from './LinkText';
import Text from './Text';

function renderFact({ label, value, wide, onPress }) {
  const [Fact, Value] = onPress ? [Touchable, LinkText] : [View, Text];
  return (
    <Fact
      key={label}
      style={[styles.fact, wide && styles.wide]}
      {...(onPress && { onPress })}
    >
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Value variant="value">{value}</Value>
    </Fact>
  );
}

/** Two columns of `{ label, value, wide, onPress }`. A fact with no value is left out. */
export default function Facts({ facts }) {
  return (
    <View style={styles.grid}>
      {facts.filter(({ value }) => value).map(renderFact)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  // A value that needs more than half the width takes a line of its own.
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: space.sm },
  wide: { width: '100%' },
});
