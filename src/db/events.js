import { DAY_MS } from '../../core/index.js';
import { whereEvents } from './eventFilters.js';
import {
  CODE_FIELDS,
  insertCodes,
  insertEvent,
  toCode,
  toEvent,
  updateEvent,
} from './eventRows.js';
import { selectIn, statementsIn } from './sql.js';

const RESEND_MS = 30 * DAY_MS;

const SELECT_EVENTS = `SELECT *, CASE WHEN status IN ('draft', 'failed')
  THEN (SELECT count(*) FROM codes WHERE eventId = events.id)
  ELSE codeCount END AS count FROM events`;

export function eventsTable(db) {
  const select = async (rest, params = []) =>
    (await db.query(`${SELECT_EVENTS} ${rest}`, params)).map(toEvent);
  const first = async (rest, params) =>
    (await select(`${rest} LIMIT 1`, params))[0];
  const single = async (sql, params = []) =>
    (await db.query(sql, params))[0]?.value;

  return {
    get: id => first('WHERE id = ?', [id]),

    nextPending: () => first(`WHERE status = 'pending' ORDER BY listedAt`),

    drafts: () => select(`WHERE status = 'draft' ORDER BY listedAt DESC`),

    /** Drafts, and events that the server has not accepted. */
    unsent: () => select(`WHERE status IN ('draft', 'pending', 'failed')`),

    /** Confirmed events whose effect the pulled stock does not show, oldest first. */
    notIncluded: () =>
      select('WHERE included = 0 AND eventTime > 0 ORDER BY eventTime'),

    list({ offset, limit, ...filters }) {
      const [where, params] = whereEvents(filters);
      return select(`${where} ORDER BY listedAt DESC LIMIT ? OFFSET ?`, [
        ...params,
        limit,
        offset,
      ]);
    },

    count: status =>
      single('SELECT count(*) AS value FROM events WHERE status = ?', [status]),

    /** The latest time of any event, or of any draft's scan that counts from its own time. */
    async latestTime() {
      const times = [
        await single('SELECT max(eventTime) AS value FROM events'),
      ];
      const drafts = await db.query(
        `SELECT parent, (SELECT max(scannedAt) FROM codes WHERE eventId = events.id) AS scannedAt
          FROM events WHERE status = 'draft' AND movesAtConfirm IS NOT 'true'`,
        [],
      );
      for (const { parent, scannedAt } of drafts) {
        times.push(scannedAt, JSON.parse(parent)?.scannedAt);
      }
      return Math.max(0, ...times.filter(Boolean));
    },

    latestNotIncluded: () =>
      single('SELECT max(eventTime) AS value FROM events WHERE included = 0'),

    /** The event that the server acknowledged last. */
    lastSyncedId: () =>
      single(`SELECT id AS value FROM events
        WHERE version > 0 ORDER BY version DESC LIMIT 1`),

    /** Oldest first. */
    async codes(id) {
      const rows = await db.query(
        `SELECT ${CODE_FIELDS.join()} FROM codes WHERE eventId = ? ORDER BY seq`,
        [id],
      );
      return rows.map(toCode);
    },

    /** An inventory's report, with the missing and the extra keys. */
    async report({ id, report }) {
      if (!report) {
        return null;
      }
      const rows = await db.query(
        'SELECT kind, key FROM findings WHERE eventId = ?',
        [id],
      );
      const keys = kind =>
        rows.filter(row => row.kind === kind).map(row => row.key);
      return { ...report, missing: keys('missing'), extra: keys('extra') };
    },

    /** The keys that any of these inventories found to be extra. */
    extraKeys: async ids =>
      (
        await selectIn(
          db,
          `SELECT key FROM findings WHERE kind = 'extra' AND eventId`,
          ids,
        )
      ).map(row => row.key),

    /** A number is never drawn twice, even if its draft is deleted. */
    async drawSequence(day) {
      await db.batch([
        ['INSERT OR IGNORE INTO sequences (day, last) VALUES (?, 0)', [day]],
        ['UPDATE sequences SET last = last + 1 WHERE day = ?', [day]],
      ]);
      return single('SELECT last AS value FROM sequences WHERE day = ?', [day]);
    },

    create: event => db.batch(insertEvent(event)),

    /** Changes fields, removes keys and adds codes, all or nothing. */
    change: (id, { fields, removed = [], added = [] }) =>
      db.batch([
        ...(fields ? [updateEvent(id, fields)] : []),
        ...statementsIn(
          'DELETE FROM codes WHERE eventId = ? AND key',
          removed,
          [id],
        ),
        ...insertCodes(id, added),
      ]),

    deleteDraft: id =>
      db.batch([
        [
          `DELETE FROM codes WHERE eventId IN
            (SELECT id FROM events WHERE id = ? AND status = 'draft')`,
          [id],
        ],
        [`DELETE FROM events WHERE id = ? AND status = 'draft'`, [id]],
      ]),

    /**
     * For a server restored from a backup, which may have lost what it accepted.
     * Version 0 marks an event that was acknowledged once.
     */
    queueRecentAgain: now =>
      db.batch([
        [
          `UPDATE events SET status = 'pending', version = 0, included = 0, voided = NULL
            WHERE status = 'synced' AND listedAt > ?`,
          [now - RESEND_MS],
        ],
        ['UPDATE events SET version = NULL WHERE version > 0', []],
      ]),
  };
}
