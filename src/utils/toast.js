import i18next from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorMessage } from './errorMessage';
import { noteShownError } from './shownErrors';

const SHOWN_MS = { success: 2500, info: 3000, warning: 4000, danger: 5000 };
const ACTION_SHOWN_MS = 7000;

let lastTone;

/** `action` is `{ label, onPress }`. */
export function showToast(tone, title, { text, action } = {}) {
  lastTone = tone;
  Toast.show({
    type: tone,
    text1: title,
    text2: text,
    visibilityTime: action ? ACTION_SHOWN_MS : SHOWN_MS[tone],
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(title);
}

/** A toast is about the screen that showed it. `keepSuccess` spares one that says its work was saved. */
export function leaveToastBehind({ keepSuccess } = {}) {
  if (!keepSuccess || lastTone !== 'success') {
    Toast.hide();
  }
}

/** A red toast that outlived the next accepted scan would seem to be about that one. */
export function hideRefusal() {
  if (lastTone === 'danger') {
    lastTone = undefined;
    Toast.hide();
  }
}

/** For a store action that failed. */
export function showError(error) {
  noteShownError(error);
  const { title, text } = errorMessage(i18next.t, error);
  showToast('danger', title, { text });
}
