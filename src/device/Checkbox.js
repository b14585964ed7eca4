import NativeCheckbox from '@react-native-community/checkbox';
import { Platform, StyleSheet, View } from 'react-native';

/** Shows a value only: the row around it takes the press and speaks for it. */
export default function Checkbox({ value, color }) {
  return (
    <View style={styles.holder} aria-hidden>
      <NativeCheckbox
        value={value}
        tintColors={{ true: color, false: color }}
        tintColor={color}
        onTintColor={color}
        onCheckColor={color}
        boxType="square"
        animationDuration={0.1}
        style={styles.box}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { pointerEvents: 'none' },
  // Android draws its own margin inside the view.
  box: Platform.select({
    ios: { width: 22, height: 22 },
    android: { width: 32, height: 32 },
  }),
});
