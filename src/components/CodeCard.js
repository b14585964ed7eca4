import { View } from 'react-native';
import { radii, sizes, space, themedStyles } from '../theme';
import Badge from './Badge';
import CodeSummary from './CodeSummary';
import { LEVEL_ICONS } from './glyphs';
import { Tag } from './icons';
import { TONES } from './tones';
import Touchable from './Touchable';

const toneOf = ({ problem, warnings }) =>
  problem ? 'danger' : warnings?.length > 0 ? 'warning' : undefined;

/** A unit in a list. `children` sit at its right, and `press` is Touchable props for the rest. */
export default function CodeCard({ code, productName, press, children }) {
  const styles = useStyles();
  const tone = toneOf(code);
  const Main = press ? Touchable : View;
  return (
    <View style={[styles.card, styles[tone]]}>
      <Main style={styles.main} {...press}>
        <Badge
          tone={tone}
          icon={TONES[tone]?.icon ?? LEVEL_ICONS[code.level] ?? Tag}
        />
        <CodeSummary code={code} productName={productName} />
      </Main>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: sizes.line,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
