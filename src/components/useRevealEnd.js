import { useRef } from 'react';

/** ScrollView props that, while `active`, keep its end in view as its content changes. */
export default function useRevealEnd(active) {
  const ref = useRef(null);
  return {
    ref,
    onContentSizeChange: () => active && ref.current.scrollToEnd(),
  };
}
