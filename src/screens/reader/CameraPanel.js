import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Button from '../../components/buttons/Button';
import Notice from '../../components/feedback/Notice';
import Bar from '../../components/layout/Bar';
import Scroller from '../../components/layout/Scroller';
import { useCameraPermission } from '../../device/cameraPermission';
import { sizes, space } from '../../theme';
import Viewfinder from './Viewfinder';

const SHARE_OF_WINDOW = 0.23;

// What Scan needs besides: its title, the counter, one row and the footer.
const ROOM_FOR_THE_REST = 8 * sizes.target;

function heightIn(window, large) {
  const usual = Math.min(
    Math.max(window.height * SHARE_OF_WINDOW, sizes.viewfinderMin),
    sizes.viewfinderMax,
  );
  return Math.round(
    large ? Math.max(window.height - ROOM_FOR_THE_REST, usual * 1.75) : usual,
  );
}

/**
 * The viewfinder, or why there is none. `fallback` says what can be done without
 * a camera. A picture's symbols go together to `onFrame`, or else one by one to
 * `onRead(symbol, picture)`.
 */
export default function CameraPanel({
  active = true,
  large,
  fallback,
  onRead,
  onFrame = symbols => symbols.forEach(symbol => onRead(symbol, symbols)),
  ...viewfinder
}) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const { status, openSettings } = useCameraPermission();
  const [failed, setFailed] = useState(false);

  if (status === 'denied' || failed) {
    const [title, label, onPress] =
      status === 'denied'
        ? [t('scanner.denied'), t('scanner.openSettings'), openSettings]
        : [t('scanner.failed'), t('common.tryAgain'), () => setFailed(false)];
    return (
      <Bar>
        <Scroller style={styles.notice} contentContainerStyle={styles.padded}>
          <Notice tone="warning" title={title} text={fallback}>
            <Button kind="outline" label={label} onPress={onPress} />
          </Notice>
        </Scroller>
      </Bar>
    );
  }
  return (
    <Viewfinder
      active={active}
      height={heightIn(window, large)}
      large={large}
      onFrame={onFrame}
      {...viewfinder}
      onError={() => setFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, maxHeight: sizes.viewfinderMax },
  padded: { padding: space.sm },
});
