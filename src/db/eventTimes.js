import { updateEvent } from './eventRows.js';
import { IS_CHANGED_HERE } from './stockRows.js';

const shifted = column =>
  `${column} = ${column} + CASE WHEN ${column} > ?1 THEN ?2 ELSE 0 END`;

const SHIFT = [
  `UPDATE events SET ${['createdAt', 'eventTime', 'listedAt'].map(shifted).join()} WHERE id = ?3`,
  `UPDATE codes SET ${shifted('scannedAt')} WHERE eventId = ?3`,
];

/** Each shift adds its `by` to the times after its `since`. */
export const shiftedTime = (time, shifts) =>
  shifts.reduce((at, { since, by }) => (at > since ? at + by : at), time);

/** Statements that do the same to all of an event's times. */
export function shiftTimes({ id, parent }, shifts) {
  const statements = shifts.flatMap(({ since, by }) =>
    SHIFT.map(sql => [sql, [since, by, id]]),
  );
  if (parent) {
    const scannedAt = shiftedTime(parent.scannedAt, shifts);
    statements.push(updateEvent(id, { parent: { ...parent, scannedAt } }));
  }
  return statements;
}

/** The same for the rows of stock that local events have dated. */
export const shiftStockTimes = shifts =>
  shifts.map(({ since, by }) => [
    `UPDATE stock SET ${['updatedAt', 'inStockSince'].map(shifted).join()} WHERE ${IS_CHANGED_HERE}`,
    [since, by],
  ]);
