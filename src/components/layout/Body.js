import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import useContentStyle from '../../theme/useContentStyle';
import Scroller from './Scroller';

export default function Body(props) {
  const content = useContentStyle();
  return <Scroller contentContainerStyle={[content, styles.gaps]} {...props} />;
}

const styles = StyleSheet.create({ gaps: { gap: space.md } });
