import moment from 'moment';
import { OPERATIONS } from '../../core/index.js';

const LEVELS = ['pallet', 'case', 'item'];

export const formatNumber = (t, value) => t('format.number', { value });

export const formatClock = (t, time) => moment(time).format(t('format.clock'));

export const formatDate = (t, time) => moment(time).format(t('format.date'));

export const formatDateTime = (t, time) =>
  moment(time).format(t('format.dateTime'));

/** "1 pallet, 40 cases, 2,400 items", from a count for each level. */
export const formatLevels = (t, counts) =>
  LEVELS.filter(level => counts[level] > 0)
    .map(level => t(`levelCount.${level}`, { count: counts[level] }))
    .join(', ');

export const formatContents = (t, counts) =>
  t('code.holds', { contents: formatLevels(t, counts) });

/** Joins the parts of a line of small print, leaving out those that are empty. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** An event keeps a listed reason by its name, and any other as it was typed. */
export const formatReason = (t, { op, reason }) =>
  OPERATIONS[op].reasons?.includes(reason) ? t(`cause.${reason}`) : reason;
