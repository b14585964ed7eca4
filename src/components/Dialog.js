import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { radii, sizes, space, themedStyles, useColors } from '../theme';
import Button from './Button';
import Text from './Text';
import { TONES } from './tones';

/** Open for as long as it is rendered. `confirm` is Button props. */
export default function Dialog({
  title,
  text,
  tone = 'info',
  confirm,
  cancelLabel,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <View
            style={[styles.head, { backgroundColor: colors[TONES[tone].tint] }]}
          >
            <Text
              role="heading"
              variant="title"
              color={TONES[tone].text}
              style={styles.centred}
            >
              {title}
            </Text>
          </View>
          <ScrollView contentContainerStyle={styles.body}>
            {text ? <Text style={styles.centred}>{text}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            {confirm && <Button {...confirm} />}
            <Button
              kind="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: sizes.target,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '100%',
    borderWidth: sizes.line,
    borderColor: colors.line,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  head: { padding: space.md },
  centred: { textAlign: 'center' },
  body: { gap: space.md, padding: space.lg },
  buttons: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
}));
