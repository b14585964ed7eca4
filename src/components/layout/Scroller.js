import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTapHandling } from '../../device/keyboard';

/** The app's ScrollView. While `revealEnd`, it keeps its end in view as its content changes. */
export default function Scroller({ revealEnd, ...props }) {
  const view = useRef(null);
  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps={useTapHandling()}
      onContentSizeChange={() => revealEnd && view.current.scrollToEnd()}
      {...props}
    />
  );
}
