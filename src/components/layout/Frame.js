import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useColors } from '../../theme';

/** Keeps a screen clear of the status bar, which it paints `band`, and of the keyboard. */
export default function Frame({ band = 'navy', children }) {
  const styles = useStyles();
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={{ height: top, backgroundColor: colors[band] }} />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
