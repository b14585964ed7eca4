import { pickSection, unitSection } from '../parts/sections';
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

/** Review puts what needs attention first. */
export function deliveryReviewSections(t, comparison) {
  const { lines, missing, unannounced } = deliverySections(
    t,
    comparison,
    t('delivery.missing'),
  );
  return [unannounced, missing, { ...lines, title: t('delivery.lines') }];
}
