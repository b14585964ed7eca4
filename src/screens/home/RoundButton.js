import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/buttons/IconButton';
import { radii, raised, sizes, space, themedStyles } from '../../theme';
import useRoom from '../../theme/useRoom';

/** Sits at the bottom centre on a bar of its own, so that it covers nothing. */
export default function RoundButton(props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const size = useRoom().short ? sizes.field : sizes.roundButton;
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.xs }]}>
      <IconButton
        color="onPrimary"
        size="iconLarge"
        style={[styles.button, { width: size, height: size }]}
        {...props}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    alignItems: 'center',
    paddingTop: space.xs,
    borderTopWidth: sizes.line,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  button: {
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...raised(colors),
  },
}));
