import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { labelOf } from '../../../core/index.js';
import Button from '../../components/buttons/Button';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/display/Icon';
import LinkText from '../../components/display/LinkText';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import { sizes, space, themedStyles } from '../../theme';
import { Box, TriangleAlert } from '../../theme/icons';
import { formatContents } from '../../utils/format';
import { troubleText } from '../../utils/scanMessages';

/** An event's parent with what it already holds, or the call to scan one. `link` opens its contents. */
export default function ParentBar({ parent, link, onReplace }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!parent) {
    return (
      <Bar style={styles.bar}>
        <Icon glyph={Box} color="primary" />
        <Text variant="value" style={styles.main}>
          {t('scan.parentFirst')}
        </Text>
      </Bar>
    );
  }

  const { key, contents } = parent;
  const trouble = troubleText(t, parent);
  const Main = link ? Touchable : View;
  return (
    <Bar
      role="group"
      aria-label={t('event.parent')}
      style={[styles.bar, trouble ? styles.troubled : null]}
    >
      <Icon
        glyph={trouble ? TriangleAlert : Box}
        color={trouble ? 'warningText' : 'primary'}
      />
      <Main accessible style={styles.main} {...link}>
        <Text variant="code">{parent.sscc ?? labelOf(key)}</Text>
        {contents ? (
          <LinkText>{formatContents(t, contents)}</LinkText>
        ) : (
          <Text variant="label" color="textMuted">
            {t('event.parent')}
          </Text>
        )}
        {trouble ? (
          <Text variant="label" color="warningText" numberOfLines={2}>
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
    </Bar>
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
