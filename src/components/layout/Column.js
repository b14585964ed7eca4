import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Children one under another. `grow` takes the rest of a Row. */
export default function Column({ gap = 'md', grow, style, ...props }) {
  return (
    <View
      style={[{ gap: space[gap] }, grow && styles.grow, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
