import { labelOf } from '../../../core/index.js';

/** What deleting a draft loses. */
export function draftLoss(t, { docNumber, codeCount, parentKey, allChildren }) {
  const values = {
    docNumber,
    count: codeCount,
    parent: parentKey && labelOf(parentKey),
  };
  if (allChildren) {
    return t('draftLoss.allChildren', values);
  }
  if (codeCount > 0) {
    return t('event.deleteText', values);
  }
  return parentKey
    ? t('draftLoss.parent', values)
    : t('draftLoss.form', values);
}
