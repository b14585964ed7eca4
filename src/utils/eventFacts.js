import { formatDateTime, formatNumber } from './format';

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
