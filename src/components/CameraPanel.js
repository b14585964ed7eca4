import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCameraPermission } from '../device/cameraPermission';
import { sizes, space } from '../theme';
import Bar from './Bar';
import Button from './Button';
import Notice from './Notice';
import Scroller from './Scroller';
import Viewfinder from './Viewfinder';

const SHARE_OF_WINDOW = 0.23;

/** The viewfinder, or why there is none. `fallback` says what can be done without a camera. */
export default function CameraPanel({
  active = true,
  caption,
  fallback,
  onRead,
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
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
      height={Math.round(
        Math.min(
          Math.max(height * SHARE_OF_WINDOW, sizes.viewfinderMin),
          sizes.viewfinderMax,
        ),
      )}
      caption={caption}
      onRead={onRead}
      onError={() => setFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, maxHeight: sizes.viewfinderMax },
  padded: { padding: space.sm },
});
