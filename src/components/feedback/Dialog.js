import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import {
  radii,
  sizes,
  space,
  TextScaleLimit,
  themedStyles,
  useColors,
} from '../../theme';
import { TONES } from '../../theme/tones';
import Button from '../buttons/Button';
import Text from '../display/Text';
import Bar from '../layout/Bar';
import Scroller from '../layout/Scroller';
import Overlays from './Overlays';

/** Open for as long as it is rendered. `confirm` and `other` are Button props, and may be left out. */
export default function Dialog({
  title,
  text,
  tone = 'info',
  confirm,
  other,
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
          <Bar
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
          </Bar>
          <Scroller contentContainerStyle={styles.body}>
            {/* A dialog may be opened from a Bar, but this part scrolls. */}
            <TextScaleLimit value={undefined}>
              {text ? <Text style={styles.centred}>{text}</Text> : null}
              {children}
            </TextScaleLimit>
          </Scroller>
          <View style={styles.buttons}>
            {confirm && <Button {...confirm} />}
            {other && <Button kind="outline" {...other} />}
            <Button
              kind="outline"
              label={confirm || other ? t('common.cancel') : t('common.close')}
              onPress={onCancel}
            />
          </View>
        </View>
      </View>
      <Overlays />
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
  body: { gap: space.md, padding: space.lg, paddingBottom: space.sm },
  buttons: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
