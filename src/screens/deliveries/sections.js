import { unitSection } from '../codes/unitSection';
import { pickSection } from '../picking/pickSection';
import MissingCode from './MissingCode';

/** Sections for a List, from a receipt's comparison with its delivery. Without one they are empty. */
export function deliverySections(t, comparison, missingTitle) {
  const { missing = [], unannounced = [] } = comparison ?? {};
  return {
    lines: { ...pickSection(comparison), key: 'announced' },
    missing: unitSection('undelivered', missingTitle, missing, () => ({
      Card: MissingCode,
    })),
    unannounced: unitSection(
      'unannounced',
      t('delivery.unannounced'),
      unannounced,
      () => ({}),
    ),
  };
}

/** Review has totals of its own, so it needs the lines only when some fall short. */
export function deliveryReviewSections(t, comparison) {
  const { lines, missing, unannounced } = deliverySections(
    t,
    comparison,
    t('delivery.missing'),
  );
  return missing.data.length > 0
    ? [unannounced, missing, { ...lines, title: t('delivery.lines') }]
    : [unannounced];
}
