import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export default function useShortWindow() {
  return useWindowDimensions().height < sizes.shortWindow;
}
