import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSscc, partsOf } from '../../../core/index.js';
import Touchable from '../../components/buttons/Touchable';
import Badge from '../../components/display/Badge';
import Chip from '../../components/display/Chip';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Row from '../../components/layout/Row';
import { radii, sizes, space, themedStyles } from '../../theme';
import { LEVEL_ICONS, STATE_LOOKS, stateOf } from '../../theme/glyphs';
import { TONES } from '../../theme/tones';
import useRoom from '../../theme/useRoom';
import CodeSummary from './CodeSummary';
import useProductName from './useProductName';

const levelIconOf = ({ key, level }) =>
  LEVEL_ICONS[level ?? (isSscc(key) ? 'case' : 'item')];

function toneOf({ problem, warnings }) {
  if (problem) {
    return 'danger';
  }
  return warnings?.length > 0 ? 'warning' : undefined;
}

/**
 * A unit in a list. `link` is `{ label, icon, onPress }` for a tap on it, `children`
 * sit at its right and `footer` below. Its state is shown unless it is the `knownState`.
 */
export default function Unit({
  code,
  link,
  knownState,
  underProduct,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useRoom();
  const productName = useProductName(
    partsOf(code.key).gtin ?? code.contentGtin,
  );
  const tone = toneOf(code);
  const { label, icon, ...press } = link ?? {};
  const state = stateOf(code) !== knownState && stateOf(code);
  const Main = link ? Touchable : View;
  return (
    <View style={[styles.card, styles[tone]]}>
      <View style={styles.line}>
        <Main accessible style={styles.main} {...press}>
          {!largeText && (
            <Badge tone={tone} icon={TONES[tone]?.icon ?? levelIconOf(code)} />
          )}
          <CodeSummary
            code={code}
            productName={productName}
            underProduct={underProduct}
            opens={Boolean(link)}
          >
            {state || label ? (
              <Row wrap>
                {state && (
                  <Chip label={t(`state.${state}`)} {...STATE_LOOKS[state]} />
                )}
                {label && (
                  <Text variant="label" color="link">
                    {label}
                  </Text>
                )}
              </Row>
            ) : null}
          </CodeSummary>
          {icon && <Icon glyph={icon} color="textMuted" />}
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
