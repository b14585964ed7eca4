// The stored times that a correction of the clock moves.

const EARLIEST = Number.MIN_SAFE_INTEGER;

const shifted = column =>
  `${column} = ${column} + CASE WHEN ${column} > ?2 THEN ?3 ELSE 0 END`;

/** Statements that add `by` to those of an event's times that are after `since`. */
export function shiftTimes({ id, parent }, { by, since = EARLIEST }) {
  const params = [id, since, by];
  const columns = ['createdAt', 'eventTime', 'listedAt'].map(shifted);
  const statements = [
    [`UPDATE events SET ${columns.join()} WHERE id = ?1`, params],
    [`UPDATE codes SET ${shifted('scannedAt')} WHERE eventId = ?1`, params],
  ];
  if (parent?.scannedAt > since) {
    const moved = { ...parent, scannedAt: parent.scannedAt + by };
    // A draft may have been given another parent meanwhile.
    statements.push([
      'UPDATE events SET parent = ? WHERE id = ? AND parent = ?',
      [JSON.stringify(moved), id, JSON.stringify(parent)],
    ]);
  }
  return statements;
}
