import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

const DEEPEST_INDENT = 3;

/** One entry of a List, indented by its `depth` in a tree. */
export default function ListItem({ depth = 0, ...props }) {
  return (
    <View
      role="listitem"
      style={[
        styles.item,
        { marginLeft: Math.min(depth, DEEPEST_INDENT) * space.lg },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
