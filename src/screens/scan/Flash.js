import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import Icon from '../../components/display/Icon';
import { useColors } from '../../theme';
import { TONES } from '../../theme/tones';

const HOLD_MS = { success: 150, warning: 450, danger: 450 };
const FADE_MS = 250;
const OPACITY = 0.8;

/** Washes its parent in a tone, with the tone's icon, each time that `signal` is a new object. */
export default function Flash({ signal }) {
  const colors = useColors();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!signal) {
      return undefined;
    }
    opacity.setValue(OPACITY);
    const fade = Animated.timing(opacity, {
      toValue: 0,
      delay: HOLD_MS[signal.tone],
      duration: FADE_MS,
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return fade.stop;
  }, [signal, opacity]);

  if (!signal) {
    return null;
  }
  const { solid, icon } = TONES[signal.tone];
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.flash,
        { opacity, backgroundColor: colors[solid] },
      ]}
    >
      <Icon
        glyph={icon}
        size="iconHuge"
        color={signal.tone === 'warning' ? 'viewfinder' : 'onBand'}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flash: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
