import { View } from 'react-native';
import { FIXED_BAR_TEXT_SCALE, TextScaleLimit } from '../../theme';

/** A View that frames a screen. Its text grows only so far, which leaves room for the content. */
export default function Bar(props) {
  return (
    <TextScaleLimit value={FIXED_BAR_TEXT_SCALE}>
      <View {...props} />
    </TextScaleLimit>
  );
}
