const shifted = column =>
  `${column} = ${column} + CASE WHEN ${column} > ?2 THEN ?3 ELSE 0 END`;

const SHIFT = [
  `UPDATE events SET ${['createdAt', 'eventTime', 'listedAt'].map(shifted).join()} WHERE id = ?1`,
  `UPDATE codes SET ${shifted('scannedAt')} WHERE eventId = ?1`,
];

/** Statements that, for each shift, add `by` to an event's times after `since`. */
export function shiftTimes({ id, parent }, shifts) {
  const statements = shifts.flatMap(({ since, by }) =>
    SHIFT.map(sql => [sql, [id, since, by]]),
  );
  if (parent) {
    const scannedAt = shifts.reduce(
      (time, { since, by }) => (time > since ? time + by : time),
      parent.scannedAt,
    );
    // A draft may have been given another parent meanwhile.
    statements.push([
      'UPDATE events SET parent = ? WHERE id = ? AND parent = ?',
      [JSON.stringify({ ...parent, scannedAt }), id, JSON.stringify(parent)],
    ]);
  }
  return statements;
}
