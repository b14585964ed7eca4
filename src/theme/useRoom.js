import { useWindowDimensions } from 'react-native';
import { FIXED_BAR_TEXT_SCALE, sizes } from './tokens';

/** The ways in which the window lacks room. */
export default function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    short: height < sizes.shortWindow,
    narrow: width < sizes.narrowWindow,
    largeText: fontScale > FIXED_BAR_TEXT_SCALE,
  };
}
