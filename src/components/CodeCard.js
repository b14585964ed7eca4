import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSscc } from '../../core/index.js';
import { radii, sizes, space, themedStyles } from '../theme';
import Badge from './Badge';
import Chip from './Chip';
import CodeSummary from './CodeSummary';
import { LEVEL_ICONS, STATE_LOOKS } from './glyphs';
import Row from './Row';
import Text from './Text';
import { TONES } from './tones';
import Touchable from './Touchable';

function toneOf({ problem, warnings }) {
  if (problem) {
    return 'danger';
  }
  return warnings?.length > 0 ? 'warning' : undefined;
}

/** A unit in a list. `link` is `{ label, onPress }` for a tap on it, `children` sit at its right and `footer` below. */
export default function CodeCard({ code, link, footer, children, ...summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = toneOf(code);
  const { label, ...press } = link ?? {};
  const Main = link ? Touchable : View;
  return (
    <View style={[styles.card, styles[tone]]}>
      <View style={styles.line}>
        <Main accessible style={styles.main} {...press}>
          <Badge
            tone={tone}
            icon={
              TONES[tone]?.icon ??
              LEVEL_ICONS[code.level ?? (isSscc(code.key) ? 'case' : 'item')]
            }
          />
          <CodeSummary code={code} {...summary}>
            {code.state || label ? (
              <Row wrap>
                {code.state && (
                  <Chip
                    label={t(`state.${code.state}`)}
                    {...STATE_LOOKS[code.state]}
                  />
                )}
                {label && (
                  <Text variant="label" color="link">
                    {label}
                  </Text>
                )}
              </Row>
            ) : null}
          </CodeSummary>
        </Main>
        {children}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  footer: { padding: space.sm, paddingTop: 0 },
  card: {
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
