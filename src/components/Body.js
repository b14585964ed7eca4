import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';
import useContentStyle from './useContentStyle';

export default function Body({ style, ...props }) {
  const content = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[content, styles.gaps, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ gaps: { gap: space.md } });
