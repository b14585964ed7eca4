import { useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import Text from '../../components/display/Text';
import { radii, sizes, space, themedStyles } from '../../theme';

const useNativeDriver = Platform.OS !== 'web';

function createDrag() {
  const translationX = new Animated.Value(0);
  const translateX = translationX.interpolate({
    inputRange: [-1, 0],
    outputRange: [-1, 0],
    extrapolateRight: 'clamp',
  });
  return {
    translationX,
    style: { transform: [{ translateX }] },
    follow: Animated.event([{ nativeEvent: { translationX } }], {
      useNativeDriver,
    }),
  };
}

/**
 * A row that goes when it is dragged to the left. `onSwiping` is told when it
 * leaves its place and when it is back. The library's Swipeable measures each
 * row and draws it twice more, which every scan would wait for.
 */
export default function SwipeToRemove({
  label,
  swiping,
  onSwiping,
  onRemove,
  children,
}) {
  const styles = useStyles();
  const [drag] = useState(createDrag);

  function follow({ nativeEvent: { state, oldState, translationX } }) {
    if (state === State.ACTIVE) {
      onSwiping(true);
    } else if (oldState === State.ACTIVE) {
      // A removal that fails leaves the row in the list, so it always springs back.
      Animated.spring(drag.translationX, { toValue: 0, useNativeDriver }).start(
        ({ finished }) => finished && onSwiping(false),
      );
      if (state === State.END && translationX < -sizes.swipeAction) {
        onRemove();
      }
    }
  }

  return (
    <View>
      {swiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <Text variant="value" color="onBand">
            {label}
          </Text>
        </View>
      )}
      <PanGestureHandler
        activeOffsetX={-space.md}
        touchAction="pan-y"
        onGestureEvent={drag.follow}
        onHandlerStateChange={follow}
      >
        <Animated.View style={drag.style}>{children}</Animated.View>
      </PanGestureHandler>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: sizes.line,
    paddingRight: space.xl,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
