import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, raised, sizes, space, themedStyles, useColors } from '../theme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import { X } from './icons';
import Text from './Text';
import { TONES } from './tones';

export default function ToastCard({ tone, title, text, action, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { icon, solid, text: ink } = TONES[tone];
  return (
    <View style={[styles.toast, { borderLeftColor: colors[solid] }]}>
      <Icon glyph={icon} color={ink} />
      <View role="alert" style={styles.message}>
        <Text variant="value">{title}</Text>
        {text ? (
          <Text variant="label" color="textMuted" numberOfLines={4}>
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
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.dismiss')}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '96%',
    maxWidth: sizes.content,
    paddingLeft: space.sm,
    borderWidth: sizes.line,
    borderColor: colors.outline,
    borderLeftWidth: sizes.edge,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    ...raised(colors),
  },
  message: { flex: 1, paddingLeft: space.sm, paddingVertical: space.sm },
}));
