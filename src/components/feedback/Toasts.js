import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { space } from '../../theme';
import { TONES } from '../../theme/tones';
import ToastCard from './ToastCard';

// A hidden toast only slides off screen, where a screen reader would still find it.
const renderToast = ({ isVisible, type, text1, text2, props, hide }) =>
  isVisible ? (
    <ToastCard
      tone={type}
      title={text1}
      text={text2}
      action={props.action}
      onClose={hide}
    />
  ) : null;

const CONFIG = Object.fromEntries(
  Object.keys(TONES).map(tone => [tone, renderToast]),
);

export default function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + space.xs} />;
}
