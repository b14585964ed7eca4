import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, raised, sizes, space, themedStyles } from '../theme';
import IconButton from './IconButton';

/** What a scrolling area leaves free at its end, so that the button covers nothing. */
export const ROUND_BUTTON_ROOM = sizes.roundButton + space.lg;

/** Floats at the bottom centre. */
export default function RoundButton(props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <IconButton
      color="onPrimary"
      size="iconLarge"
      style={[styles.button, { bottom: bottom + space.md }]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.roundButton,
    height: sizes.roundButton,
    borderRadius: radii.pill,
    borderWidth: sizes.stroke,
    borderColor: colors.page,
    backgroundColor: colors.primary,
    ...raised(colors),
  },
}));
