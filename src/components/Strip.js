import { View } from 'react-native';
import { sizes, space, themedStyles } from '../theme';

/** A white band that stays put above a list. */
export default function Strip({ flush, children }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={[styles.column, !flush && styles.padded]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { alignItems: 'center', backgroundColor: colors.card },
  column: {
    width: '100%',
    maxWidth: sizes.content,
    paddingHorizontal: space.md,
  },
  padded: { paddingVertical: space.sm },
}));
