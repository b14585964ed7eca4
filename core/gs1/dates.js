import { RELEASE_YEAR } from './aiTable.js';

const COMMON_YEAR = 2001;
const MONTH_DAYS = [0, 31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

// The two-digit number at a place. 528 is 11 times the character code of '0'.
const pairAt = (digits, at) =>
  digits.charCodeAt(at) * 10 + digits.charCodeAt(at + 1) - 528;

const isLeap = year => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/** Undefined or 0 for a month that does not exist. */
const daysIn = (year, month) =>
  month === 2 && isLeap(year) ? 29 : MONTH_DAYS[month];

/** A two-digit year lies from 49 years back to 50 ahead. */
function fullYear(yymmdd, today) {
  const earliest = yearOf(today) - 49;
  return earliest + ((pairAt(yymmdd, 0) - (earliest % 100) + 100) % 100);
}

function hasDay(digits, at, year) {
  const days = daysIn(year, pairAt(digits, at));
  return days > 0 && pairAt(digits, at + 2) <= days;
}

/** The reader has no clock: with no date, it counts from its table's year. */
const yearOf = today =>
  (today instanceof Date && today.getUTCFullYear()) || RELEASE_YEAR;

/** Day 00 passes. */
export const isDateOrMonth = (yymmdd, today) =>
  // Only 29 February depends on the century, which is slow to work out.
  hasDay(yymmdd, 2, COMMON_YEAR) || hasDay(yymmdd, 2, fullYear(yymmdd, today));

export const isDate = (yymmdd, today) =>
  !yymmdd.endsWith('00') && isDateOrMonth(yymmdd, today);

export const isFullDate = yyyymmdd =>
  !yyyymmdd.endsWith('00') && hasDay(yyyymmdd, 4, Number(yyyymmdd.slice(0, 4)));

/** YYYY-MM-DD. Day 00 is the month's last day. */
export function isoDate(yymmdd, today) {
  const year = fullYear(yymmdd, today);
  const day = yymmdd.slice(4);
  const month = yymmdd.slice(2, 4);
  return (
    year +
    '-' +
    month +
    '-' +
    (day === '00' ? daysIn(year, Number(month)) : day)
  );
}
