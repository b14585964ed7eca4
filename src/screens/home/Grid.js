import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import useRoom from '../../theme/useRoom';

/** Three across, or two when the text is large. */
export default function Grid({ children }) {
  const width = useRoom().largeText ? styles.half : styles.third;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, width]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  third: { width: '33.33%' },
  half: { width: '50%' },
});
