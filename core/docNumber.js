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

const TOKEN_SHAPES = {
  op: '[A-Z]{3}',
  date: '.+',
  seq: '\\d{4,}',
  device: '\\w{0,4}',
};

/** Whether a phone could have drawn this number from the pattern. */
export function fitsDocNumberPattern(pattern, docNumber) {
  const shape = pattern.replace(
    new RegExp(`${TOKEN.source}|\\W`, 'g'),
    (literal, name) => TOKEN_SHAPES[name] ?? `\\${literal}`,
  );
  return new RegExp(`^${shape}$`).test(docNumber);
}

// Two common years, so that a pattern needs the year as well as the day.
const DAYS_TRIED = 730;

function repeatsAcrossDays(numberOn) {
  const numbers = Array.from({ length: DAYS_TRIED }, (_, day) =>
    numberOn(new Date(2001, 0, 1 + day, 12)),
  );
  return new Set(numbers).size < DAYS_TRIED;
}

/** Why a pattern cannot be used, or undefined if it can. */
export function docNumberPatternProblem(pattern) {
  const tokens = Array.from(pattern.matchAll(TOKEN));
  const names = tokens.map(([, name]) => name);
  const unknown = names.find(name => !TOKENS.has(name));
  if (unknown) {
    return `{${unknown}} is not a token: use {op}, {date}, {seq} or {device}`;
  }
  if (/[{}]/.test(pattern.replace(TOKEN, ''))) {
    return 'it has a brace that is not part of a token';
  }
  if (!names.includes('date') || !names.includes('seq')) {
    return 'it needs {date} and {seq}, since the sequence restarts each day';
  }
  const formatted = tokens.find(
    ([, name, format]) => format !== undefined && (name !== 'date' || !format),
  );
  if (formatted) {
    return `${formatted[0]} is not a token: only {date} takes a format, as in {date:YYMMDD}`;
  }
  const numberOn = now =>
    formatDocNumber(pattern, {
      op: 'shipment',
      now,
      sequence: 999999,
      deviceId: '0000',
    });
  if (numberOn(new Date(2000, 8, 27, 12)).length > MAX_DOC_NUMBER_LENGTH) {
    return `its numbers would be longer than ${MAX_DOC_NUMBER_LENGTH} characters`;
  }
  return repeatsAcrossDays(numberOn)
    ? 'its date must tell every day apart, as {date:YYMMDD} does, since the sequence restarts each day'
    : undefined;
}
