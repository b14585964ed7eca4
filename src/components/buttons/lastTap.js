import { create } from 'zustand';

/** `{ x, y }` in the window while a second tap there would be part of a double tap, or null. */
export const useLastTap = create(() => null);

/** A press by a keyboard or a screen reader has no place, and is never doubled. */
export function noteTap(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x || y) {
    useLastTap.setState({ x, y }, true);
  }
}

export const forgetTap = () => useLastTap.setState(null, true);
