import { View } from 'react-native';
import { radii, raised, space, themedStyles } from '../../theme';
import Touchable from '../buttons/Touchable';
import Text from '../display/Text';

export default function Card({ title, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, style]}
      {...(onPress && { onPress })}
      {...props}
    >
      {title ? (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      ) : null}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...raised(colors),
  },
}));
