import { updateEvent } from './eventRows.js';

const shifted = column =>
  `${column} = ${column} + CASE WHEN ${column} > ?2 THEN ?3 ELSE 0 END`;

const SHIFT = [
  `UPDATE events SET ${['createdAt', 'eventTime', 'listedAt'].map(shifted).join()} WHERE id = ?1`,
  `UPDATE codes SET ${shifted('scannedAt')} WHERE eventId = ?1`,
];

/** Each shift adds its `by` to the times after its `since`. */
export const shiftedTime = (time, shifts) =>
  shifts.reduce((at, { since, by }) => (at > since ? at + by : at), time);

/** Statements that do the same to all of an event's times. */
export function shiftTimes({ id, parent }, shifts) {
  const statements = shifts.flatMap(({ since, by }) =>
    SHIFT.map(sql => [sql, [id, since, by]]),
  );
  if (parent) {
    const scannedAt = shiftedTime(parent.scannedAt, shifts);
    statements.push(updateEvent(id, { parent: { ...parent, scannedAt } }));
  }
  return statements;
}
