import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Button from '../buttons/Button';
import Badge from '../display/Badge';
import Text from '../display/Text';

/** Says why there is nothing to show and what to do next. `action` is Button props. */
export default function EmptyState({ icon, tone, title, text, action }) {
  return (
    <View style={styles.state}>
      {icon && <Badge icon={icon} tone={tone} />}
      <Text variant="strong" style={styles.text}>
        {title}
      </Text>
      {text ? (
        <Text variant="small" color="textMuted" style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button kind="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
