import { selectIn } from './sql.js';

const RECENT_EVENTS = 200;

/** What Preparation learns from the events that this phone has confirmed. */
export const pastEvents = db => ({
  /** The GLNs that an operation named lately, the latest first. */
  async counterparts(op) {
    const rows = await db.query(
      `SELECT counterpartGln FROM events WHERE op = ? AND status <> 'draft'
        ORDER BY listedAt DESC LIMIT ?`,
      [op, RECENT_EVENTS],
    );
    return Array.from(new Set(rows.map(row => row.counterpartGln)));
  },

  async ofLists(ids) {
    const rows = await selectIn(
      db,
      `SELECT id, op, pickListId, pickLines, closesList FROM events
        WHERE status <> 'draft' AND pickListId`,
      ids,
    );
    return rows.map(row => ({
      ...row,
      pickLines: JSON.parse(row.pickLines),
      closesList: JSON.parse(row.closesList),
    }));
  },
});
