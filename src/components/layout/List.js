import { FlatList, SectionList, StyleSheet } from 'react-native';
import { useTapHandling } from '../../device/keyboard';
import { space } from '../../theme';
import useContentStyle from '../../theme/useContentStyle';
import Text from '../display/Text';

const renderTitle = ({ section: { title } }) =>
  title ? (
    <Text role="heading" variant="strong" style={styles.title}>
      {title}
    </Text>
  ) : null;

/**
 * A virtualised list of `data`, or of titled `sections` with the empty ones left
 * out. Its window is small, so that its cost does not follow its length.
 */
export default function List({ sections, ...props }) {
  const content = useContentStyle();
  const shared = {
    role: 'list',
    keyboardShouldPersistTaps: useTapHandling(),
    initialNumToRender: 10,
    windowSize: 3,
    contentContainerStyle: content,
    ListHeaderComponentStyle: props.ListHeaderComponent && styles.header,
    style: styles.list,
    ...props,
  };
  return sections ? (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={renderTitle}
      stickySectionHeadersEnabled={false}
      {...shared}
    />
  ) : (
    <FlatList {...shared} />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: space.sm },
  title: { paddingVertical: space.sm },
});
