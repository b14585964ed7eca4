import { AppState } from 'react-native';

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => {
    // iOS says 'inactive' while a system prompt covers an app still on screen.
    if (state !== 'inactive') {
      listener(state === 'active');
    }
  });
  return () => subscription.remove();
}
