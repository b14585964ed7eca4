import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Children side by side. `wrap` lets long or large text push them on to more lines. */
export default function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
});
