import { formatDateTime, formatLevels, formatNumber } from '../../utils/format';

/** The Facts that every card of an event starts with. */
export const eventFacts = (
  t,
  { docNumber, listedAt, codeCount, allChildren },
) => [
  { label: t('event.docNumber'), value: docNumber, wide: true },
  { label: t('event.time'), value: formatDateTime(t, listedAt) },
  {
    label: t('event.codes'),
    value: allChildren ? t('event.allContents') : formatNumber(t, codeCount),
  },
];

/** Every unit of an event by level, contents included. A draft has no `totals` yet. */
export const totalFact = (t, totals) => ({
  label: t('event.total'),
  value: totals && formatLevels(t, totals),
  wide: true,
});
