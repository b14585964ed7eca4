/**
 * What is left to pick of a list's `lines` after some events, each of which has
 * `lines` of `{ gtin, scannedQty }`. A line that is complete is left out.
 */
export function remainderOf(lines, picks) {
  const picked = pickedByGtin(picks);
  return lines
    .map(({ gtin, expectedQty }) => ({
      gtin,
      expectedQty: expectedQty - (picked.get(gtin) ?? 0),
    }))
    .filter(({ expectedQty }) => expectedQty > 0);
}

export function pickedByGtin(picks) {
  const picked = new Map();
  for (const { gtin, scannedQty } of picks.flatMap(pick => pick.lines)) {
    picked.set(gtin, (picked.get(gtin) ?? 0) + scannedQty);
  }
  return picked;
}

// An event saved before quantities were kept took its whole list.
const pickOf = ({ pickLines }) => ({
  lines: pickLines.map(line => ({ scannedQty: line.expectedQty, ...line })),
});

/** The server's open lists, less a phone's own events that it has not counted yet. */
export const listsAfter = (lists, events) =>
  lists.flatMap(list => {
    const uncounted = events.filter(
      ({ id, op, pickListId }) =>
        pickListId === list.id &&
        op === list.op &&
        !list.eventIds?.includes(id),
    );
    if (uncounted.length === 0) {
      return list;
    }
    const lines = remainderOf(list.lines, uncounted.map(pickOf));
    return lines.length === 0 || uncounted.some(event => event.closesList)
      ? []
      : { ...list, lines, started: true };
  });
