import { FlatList, StyleSheet } from 'react-native';
import useContentStyle from './useContentStyle';

/** A virtualised list with a small window, so that its cost does not follow its length. */
export default function List(props) {
  const content = useContentStyle();
  return (
    <FlatList
      role="list"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={8}
      windowSize={3}
      contentContainerStyle={content}
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
