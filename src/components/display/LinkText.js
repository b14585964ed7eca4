import { StyleSheet } from 'react-native';
import { ChevronRight } from '../../theme/icons';
import Row from '../layout/Row';
import Icon from './Icon';
import Text from './Text';

/** The words that say where a tap on their surroundings leads. */
export default function LinkText(props) {
  return (
    <Row gap="xxs">
      <Text variant="label" color="link" style={styles.text} {...props} />
      <Icon glyph={ChevronRight} size="iconSmall" color="link" />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
