import moment from 'moment';
import { MAX_DOC_NUMBER_LENGTH } from './limits.js';
import { OPERATIONS } from './operations.js';

const TOKEN = /\{(\w+)(?::([^{}]*))?\}/g;

// Some locales change the digits, so the locale is fixed.
const formatDate = (now, format) => moment(now).locale('en').format(format);

const TOKENS = new Map([
  ['op', ({ op }) => OPERATIONS[op].prefix],
  ['date', ({ now }, format = 'YYYYMMDD') => formatDate(now, format)],
  ['seq', ({ sequence }) => String(sequence).padStart(4, '0')],
  [
    'device',
    ({ deviceId }) => deviceId.replace(/\W/g, '').slice(-4).toUpperCase(),
  ],
]);

/** The local calendar day, as YYYY-MM-DD. */
export const dayOf = now => formatDate(now, 'YYYY-MM-DD');

/** `facts` is `{ op, now, sequence, deviceId }`. */
export const formatDocNumber = (pattern, facts) =>
  pattern.replace(TOKEN, (_, name, format) => TOKENS.get(name)(facts, format));

/** Why a pattern cannot be used, or undefined if it can. */
export function docNumberPatternProblem(pattern) {
  const names = Array.from(pattern.matchAll(TOKEN), match => match[1]);
  const unknown = names.find(name => !TOKENS.has(name));
  if (unknown) {
    return `{${unknown}} is not a token: use {op}, {date}, {seq} or {device}`;
  }
  if (!names.includes('date') || !names.includes('seq')) {
    return 'it needs {date} and {seq}, since the sequence restarts each day';
  }
  const longest = formatDocNumber(pattern, {
    op: 'shipment',
    now: new Date(2000, 8, 27, 12),
    sequence: 999999,
    deviceId: '0000',
  });
  return longest.length > MAX_DOC_NUMBER_LENGTH
    ? `its numbers would be longer than ${MAX_DOC_NUMBER_LENGTH} characters`
    : undefined;
}
