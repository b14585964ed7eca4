import { MAX_NESTING } from '../../core/index.js';

/** `{ title, text }` for a store's error. */
export function errorMessage(t, { code, status, message }) {
  const text = t(`errorHelp.${code}`, { defaultValue: '' });
  const title = t([`error.${code}`, `reason.${code}`], {
    defaultValue: '',
    limit: MAX_NESTING,
  });
  if (title) {
    return { title, text };
  }
  return status
    ? { title: t('error.refused'), text: message }
    : { title: t('error.unknown'), text: t('errorHelp.unknown') };
}

/** `{ title, text }` for a failed event. One stored by an older version has no `errorCode`. */
export const rejectionMessage = (t, { errorCode }) => ({
  title: t([`rejection.${errorCode}`, 'rejection.other'], {
    limit: MAX_NESTING,
  }),
  text: t([`rejectionHelp.${errorCode}`, 'rejectionHelp.other']),
});
