import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from './tokens';

/** The centred, padded column of a scrolling area, ending clear of the home bar. */
export default function useContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      flexGrow: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.content,
      padding: space.md,
      paddingBottom: space.md + bottom,
    }),
    [bottom],
  );
}
