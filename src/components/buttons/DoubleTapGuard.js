import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { forgetTap, useLastTap } from './lastTap';

// Slower than the platforms' 300 ms, as a gloved finger is.
const DOUBLE_TAP_MS = 450;

const swallowTouch = () => true;

/**
 * Covers the place of the last tap for a moment, so that a second tap acts neither
 * on the same control nor on the row, dialog or screen that has come under the finger.
 */
export default function DoubleTapGuard() {
  const tap = useLastTap();
  useEffect(() => {
    const timer = tap && setTimeout(forgetTap, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    tap && (
      <View
        // Otherwise a phone leaves out a view that draws nothing.
        collapsable={false}
        style={[styles.cover, { left: tap.x, top: tap.y }]}
        onStartShouldSetResponder={swallowTouch}
      />
    )
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * sizes.target,
    height: 2 * sizes.target,
    margin: -sizes.target,
  },
});
