import { unitSection } from '../codes/unitSection';

/** What an inventory did not find, and what it found that was not expected. */
export const reportSections = (t, report, linkOf) =>
  ['missing', 'extra'].map(kind => ({
    ...unitSection(
      kind,
      t(`report.${kind}Title`),
      report?.[kind] ?? [],
      key => ({ code: { key }, link: linkOf({ key }) }),
    ),
    keyExtractor: key => key,
  }));
