import { StyleSheet, View } from 'react-native';
import DoubleTapGuard from '../buttons/DoubleTapGuard';
import Toasts from './Toasts';

/** What lies over every screen. A modal covers the app's own, and so has them again. */
export default function Overlays() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlays]}>
      <Toasts />
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: { overflow: 'hidden', pointerEvents: 'box-none' },
});
