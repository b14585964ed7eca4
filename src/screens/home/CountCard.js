import { StyleSheet } from 'react-native';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import { space } from '../../theme';
import { TONES } from '../../theme/tones';

export default function CountCard({
  icon,
  label,
  count,
  tone = 'info',
  onPress,
}) {
  const ink = TONES[tone].text;
  return (
    <Card
      aria-label={`${label}: ${count}`}
      style={styles.card}
      onPress={onPress}
    >
      <Row gap="xs" spread wrap>
        <Text variant="title" color={ink}>
          {count}
        </Text>
        <Icon glyph={icon} size="iconSmall" color={ink} />
      </Row>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: space.xxs } });
