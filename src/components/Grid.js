import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_BAR_TEXT_SCALE, space } from '../theme';

/** Three across, or two when the text is large. */
export default function Grid({ children }) {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > FIXED_BAR_TEXT_SCALE ? styles.half : styles.third;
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
