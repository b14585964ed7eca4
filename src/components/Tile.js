import { StyleSheet } from 'react-native';
import { space } from '../theme';
import Badge from './Badge';
import Card from './Card';
import Text from './Text';

export default function Tile({ icon, label, onPress }) {
  return (
    <Card aria-label={label} style={styles.tile} onPress={onPress}>
      <Badge icon={icon} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxs,
    paddingVertical: space.lg,
  },
  label: { textAlign: 'center' },
});
