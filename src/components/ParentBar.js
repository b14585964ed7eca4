import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { labelOf, MAX_NESTING } from '../../core/index.js';
import { FIXED_BAR_TEXT_SCALE, sizes, space, themedStyles } from '../theme';
import { formatLevels, joinParts } from '../utils/format';
import { reasonText, warningTexts } from '../utils/scanMessages';
import Button from './Button';
import Icon from './Icon';
import { Box, TriangleAlert } from './icons';
import Text from './Text';
import Touchable from './Touchable';

const FIXED = { maxFontSizeMultiplier: FIXED_BAR_TEXT_SCALE };

/** An event's parent with what it already holds, or the call to scan one. */
export default function ParentBar({ parent, onOpen, onReplace }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!parent) {
    return (
      <View style={styles.bar}>
        <Icon glyph={Box} color="primary" />
        <Text variant="value" style={styles.main} {...FIXED}>
          {t('scan.parentFirst')}
        </Text>
      </View>
    );
  }

  const { key, contents, problem } = parent;
  const trouble = problem
    ? reasonText(t, { reason: problem, limit: MAX_NESTING })
    : warningTexts(t, parent).join('. ');
  const Main = onOpen ? Touchable : View;
  return (
    <View
      role="group"
      aria-label={t('event.parent')}
      style={[styles.bar, trouble ? styles.troubled : null]}
    >
      <Icon
        glyph={trouble ? TriangleAlert : Box}
        color={trouble ? 'warningText' : 'primary'}
      />
      <Main accessible style={styles.main} {...(onOpen && { onPress: onOpen })}>
        <Text variant="code" {...FIXED}>
          {parent.sscc ?? labelOf(key)}
        </Text>
        <Text variant="label" color="textMuted" {...FIXED}>
          {joinParts(
            t('event.parent'),
            contents
              ? t('code.holds', { contents: formatLevels(t, contents) })
              : t('scan.holdsNothing'),
          )}
        </Text>
        {trouble ? (
          <Text
            variant="label"
            color="warningText"
            numberOfLines={2}
            {...FIXED}
          >
            {trouble}
          </Text>
        ) : null}
      </Main>
      <Button
        kind="link"
        label={t('scan.replace')}
        aria-label={t('scan.replaceParent')}
        onPress={onReplace}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingLeft: space.md,
    backgroundColor: colors.mint,
  },
  troubled: { backgroundColor: colors.warningTint },
  main: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
}));
