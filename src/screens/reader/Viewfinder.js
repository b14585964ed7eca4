import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import Text from '../../components/display/Text';
import Bar from '../../components/layout/Bar';
import Camera from '../../device/Camera';
import { radii, sizes, space, themedStyles } from '../../theme';
import { Expand, Flashlight, FlashlightOff, Shrink } from '../../theme/icons';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** The camera, with its focus area, torch and caption. It runs only while `active`. */
export default function Viewfinder({
  height,
  caption,
  active,
  large,
  onResize,
  onFrame,
  onError,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [torch, setTorch] = useState(false);
  const [width, setWidth] = useState(0);
  // Android drops a barcode that crosses the frame, and a GS1-128 is wide.
  const frame = { width: width - 2 * space.md, height: height - 2 * space.md };
  return (
    <Bar
      style={[styles.viewfinder, { height }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {active && width > 0 && (
        <Camera
          // The native views place their frame only when they start.
          key={`${width} ${height}`}
          torch={torch}
          frame={frame}
          style={StyleSheet.absoluteFill}
          onFrame={onFrame}
          onError={onError}
        />
      )}
      <View style={styles.shade} />
      <View style={styles.frame}>
        {CORNERS.map(corner => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
        <Text variant="label" color="onBand" style={styles.caption}>
          {caption}
        </Text>
      </View>
      <IconButton
        role="switch"
        aria-checked={torch}
        label={t('scanner.torch')}
        icon={torch ? Flashlight : FlashlightOff}
        color={torch ? 'navy' : 'onBand'}
        style={[styles.button, styles.right, torch && styles.torchOn]}
        onPress={() => setTorch(!torch)}
      />
      {onResize && (
        <IconButton
          label={large ? t('scanner.shrink') : t('scanner.enlarge')}
          icon={large ? Shrink : Expand}
          color="onBand"
          style={[styles.button, styles.left]}
          onPress={() => onResize(!large)}
        />
      )}
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  viewfinder: { overflow: 'hidden', backgroundColor: colors.viewfinder },
  shade: {
    ...StyleSheet.absoluteFill,
    borderWidth: space.md,
    borderColor: colors.scrim,
    pointerEvents: 'none',
  },
  // The corners lie in the shade, where they show against a white label too.
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: space.md - sizes.stroke,
    paddingBottom: space.sm,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderColor: colors.accent,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: sizes.stroke,
    borderLeftWidth: sizes.stroke,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: sizes.stroke,
    borderRightWidth: sizes.stroke,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: sizes.stroke,
    borderLeftWidth: sizes.stroke,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: sizes.stroke,
    borderRightWidth: sizes.stroke,
  },
  caption: {
    marginHorizontal: space.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.scrim,
  },
  button: {
    position: 'absolute',
    top: space.md + space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  left: { left: space.md + space.sm },
  right: { right: space.md + space.sm },
  torchOn: { backgroundColor: colors.onBand },
}));
