import { labelOf, MAX_NESTING } from '../../core/index.js';

const SHOWN_LENGTH = 80;
const UNPRINTABLE = /[^ -~\u00a0-\uffff]/g;

const optionalLabel = key => key && labelOf(key);

/** Why a scan was refused or is only a hint, and what to do. */
export function reasonText(t, { reason, hint, ai, insideKey, limit, line }) {
  if (hint === 'separator') {
    return t('reason.separator', { ai });
  }
  return t(`reason.${reason}`, {
    context: ai ? 'ai' : undefined,
    ai,
    limit,
    container: optionalLabel(insideKey),
    expected: line?.expectedQty,
  });
}

/** Why a row that was accepted cannot be saved. */
export const problemText = (t, problem) =>
  reasonText(t, { reason: problem, limit: MAX_NESTING });

/** The code that a verdict is about: a cycle's whole path, a unit, or the text as read. */
export function subjectText({ path, key, text }) {
  if (path?.length > 1) {
    return path.map(labelOf).join(' › ');
  }
  return (
    optionalLabel(key) ?? text?.replace(UNPRINTABLE, ' ').slice(0, SHOWN_LENGTH)
  );
}

export function warningTexts(
  t,
  { warnings = [], nearMatch, parentKey, expiredKey },
) {
  return warnings.map(warning => {
    if (warning === 'not_in_stock' && nearMatch) {
      return t('warning.nearMatch', { match: labelOf(nearMatch) });
    }
    if (warning === 'left_parent' && parentKey) {
      return t('warning.leaves', { container: labelOf(parentKey) });
    }
    if (warning === 'expired' && expiredKey) {
      return t('warning.holdsExpired', { code: labelOf(expiredKey) });
    }
    return t(`flag.${warning}`);
  });
}
