import { labelOf, MAX_NESTING } from '../../core/index.js';
import { formatDate } from './format';

const SHOWN_LENGTH = 80;
const UNPRINTABLE = /[^ -~\u00a0-\uffff]/g;

const optionalLabel = key => key && labelOf(key);

const holdValues = ({ lot, reason, caseKey }) => ({
  lot,
  reason,
  container: optionalLabel(caseKey),
  context: caseKey ? 'inside' : undefined,
});

/** Why a scan was refused or is only a hint, and what to do. */
export function reasonText(t, verdict) {
  const { reason, hint, ai, insideKey, limit, line, hold } = verdict;
  if (hint === 'separator') {
    return t('reason.separator', { ai });
  }
  return t(`reason.${reason}`, {
    context: ai ? 'ai' : undefined,
    ai,
    limit,
    container: optionalLabel(insideKey),
    expected: line?.expectedQty,
    ...(hold && holdValues(hold)),
  });
}

/** Why a scan made no row. */
export const notAddedText = (t, verdict) =>
  verdict.outcome === 'lapse' ? t('scan.lapsed') : reasonText(t, verdict);

/** Why a row that was accepted cannot be saved. */
export const problemText = (t, { problem, hold }) =>
  problem && reasonText(t, { reason: problem, hold, limit: MAX_NESTING });

/** The code that a verdict is about: a cycle's whole path, a unit, or the text as read. */
export function subjectText({ path, key, text }) {
  if (path?.length > 1) {
    return path.map(labelOf).join(' › ');
  }
  return (
    optionalLabel(key) ?? text?.replace(UNPRINTABLE, ' ').slice(0, SHOWN_LENGTH)
  );
}

/** What a label says besides its key: `{ content, lot, expiry }`, each a text or empty. */
export function labelParts(t, code, productName) {
  const { contentGtin, contentCount, lot, expiry } = code;
  const product =
    contentGtin && (productName ?? t('code.gtinIs', { gtin: contentGtin }));
  return {
    content:
      product && contentCount
        ? t('code.countOf', { count: contentCount, product })
        : product,
    lot: lot && t('code.lotIs', { lot }),
    expiry: expiry && t('code.expiresOn', { date: formatDate(t, expiry) }),
  };
}

function warningText(t, warning, row) {
  const { nearMatch, knownAs, expiredKey, recorded, hold } = row;
  if (warning === 'not_in_stock' && nearMatch) {
    return t('warning.nearMatch', { match: labelOf(nearMatch) });
  }
  if (warning === 'not_in_stock' && knownAs) {
    return t([`warning.knownAs.${knownAs}`, 'flag.not_in_stock']);
  }
  if (warning === 'expired' && expiredKey) {
    return t('warning.holdsExpired', { code: labelOf(expiredKey) });
  }
  if (warning === 'label_differs' && recorded) {
    const { lot, expiry } = labelParts(t, recorded);
    const facts = [lot, expiry].filter(Boolean).join(', ');
    return t('warning.labelDiffers', { facts });
  }
  return warning === 'on_hold' && hold
    ? t(`warning.${warning}`, holdValues(hold))
    : t(`flag.${warning}`);
}

export const warningTexts = (t, row) =>
  row.warnings?.map(warning => warningText(t, warning, row)) ?? [];

/** A row's problem, or else its warnings, in one line. */
export const troubleText = (t, row) =>
  problemText(t, row) ?? warningTexts(t, row).join('. ');
