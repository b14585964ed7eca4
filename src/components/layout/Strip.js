import { View } from 'react-native';
import { sizes, space, themedStyles } from '../../theme';
import Bar from './Bar';

/** A white band that stays put above a list. */
export default function Strip({ flush, children }) {
  const styles = useStyles();
  return (
    <Bar style={styles.strip}>
      <View style={[styles.column, !flush && styles.padded]}>{children}</View>
    </Bar>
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
