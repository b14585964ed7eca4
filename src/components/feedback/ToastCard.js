import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  radii,
  raised,
  sizes,
  space,
  themedStyles,
  useColors,
} from '../../theme';
import { X } from '../../theme/icons';
import { TONES } from '../../theme/tones';
import Button from '../buttons/Button';
import Touchable from '../buttons/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Bar from '../layout/Bar';

const HEADER_BUTTON_ROOM = sizes.target + space.md;

/**
 * With no `action`, a tap anywhere on it closes it. Work goes straight on after a
 * success, so that toast fits between the header's buttons.
 */
export default function ToastCard({ tone, title, text, action, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { icon, solid, text: ink } = TONES[tone];
  const isBrief = tone === 'success';
  const { width } = useWindowDimensions();
  return (
    <Bar
      style={[
        styles.toast,
        isBrief && { width: width - 2 * HEADER_BUTTON_ROOM },
        { borderLeftColor: colors[solid] },
      ]}
    >
      <Icon glyph={icon} color={ink} />
      <View role="alert" style={styles.message}>
        <Text variant="value">{title}</Text>
        {text ? (
          <Text
            variant="label"
            color="textMuted"
            numberOfLines={isBrief ? 1 : 4}
          >
            {text}
          </Text>
        ) : null}
      </View>
      {action ? (
        <Button
          kind="link"
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ) : (
        <>
          {!isBrief && <Icon glyph={X} size="iconSmall" color="textMuted" />}
          <Touchable
            aria-label={t('common.dismiss')}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        </>
      )}
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '96%',
    maxWidth: sizes.content,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderWidth: sizes.line,
    borderColor: colors.outline,
    borderLeftWidth: sizes.edge,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    ...raised(colors),
  },
  message: { flex: 1, padding: space.sm },
}));
