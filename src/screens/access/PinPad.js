import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Text from '../../components/display/Text';
import {
  FIXED_BAR_TEXT_SCALE,
  radii,
  sizes,
  space,
  themedStyles,
} from '../../theme';
import { Delete } from '../../theme/icons';

const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['blank', '0', 'erase'],
];

/** Keys of its own, large enough for gloves, which a hardware scanner cannot type into. */
export default function PinPad({ value, minLength, maxLength, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderKey = key => {
    if (key === 'blank') {
      return <View key={key} style={styles.cell} />;
    }
    if (key === 'erase') {
      return (
        <IconButton
          key={key}
          repeats
          icon={Delete}
          label={t('pin.erase')}
          style={styles.cell}
          onPress={() => onChange(value.slice(0, -1))}
        />
      );
    }
    return (
      <Touchable
        key={key}
        repeats
        style={[styles.cell, styles.digit]}
        onPress={() => onChange((value + key).slice(0, maxLength))}
      >
        <Text variant="display" maxFontSizeMultiplier={FIXED_BAR_TEXT_SCALE}>
          {key}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('pin.entered', { count: value.length })}
        style={styles.dots}
      >
        {Array.from(
          { length: Math.max(minLength, value.length) },
          (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < value.length && styles.filled]}
            />
          ),
        )}
      </View>
      {KEYS.map(keys => (
        <View key={keys[0]} style={styles.keys}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pad: { gap: space.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
  dot: {
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    borderRadius: radii.pill,
    borderWidth: space.xxs,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  keys: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { borderRadius: radii.field, backgroundColor: colors.field },
}));
