import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, space, themedStyles } from '../../theme';
import Button from '../buttons/Button';
import Bar from './Bar';

/** `left` and `right` are Button props; `children` sit above the pills. */
export default function Footer({ left, right, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Bar style={[styles.footer, { paddingBottom: space.sm + bottom }]}>
      <View style={styles.column}>
        {children}
        <View style={styles.pills}>
          {left && <Button kind="outline" style={styles.pill} {...left} />}
          {right && <Button style={styles.pill} {...right} />}
        </View>
      </View>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  footer: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    boxShadow: `0 -2px 8px ${colors.shadow}`,
  },
  column: { width: '100%', maxWidth: sizes.content, gap: space.sm },
  pills: { flexDirection: 'row', gap: space.sm },
  pill: { flex: 1 },
}));
