import { sql } from 'kysely';
import { chunksOf, keyFromUri } from '../../core/index.js';
import { jsonRows, selectArrays } from '../ledger/json.js';
import { stockByKeys } from '../ledger/stockTable.js';
import { nextUnpublished, publishShipment } from '../shipments/publish.js';
import { runSlice, slicesOf } from '../work/slices.js';
import {
  isOwnRecord,
  lastRecord,
  readBodies,
  recordsBy,
  recordsFor,
} from './recordTable.js';

/** How many records one slice looks at, however few of them pass. */
const WINDOW = 200;

// Adding 0 keeps the database from choosing another index than the one walked.
const unindexed = column => sql`${sql.ref(column)} + 0`;

const sequencesOf = async query =>
  (await query.select('sequence').execute()).map(row => row.sequence);

/** Those of some rows whose bodies list the wanted units. */
async function* rowsListingUnits(reader, matches, rows) {
  const lists = event =>
    matches.every(({ keys, unitsOf }) =>
      unitsOf(event).some(uri => keys.has(keyFromUri(uri))),
    );
  for (const some of slicesOf(rows)) {
    yield* await runSlice(async () => {
      const bodies = await readBodies(reader, some);
      return some.filter((row, at) => lists(JSON.parse(bodies[at])));
    });
  }
}

/** The records at `sequences` that pass a filter, in that order. */
async function* rowsPassing(reader, filter, sequences) {
  const { equals = [], matches = [] } = filter;
  const tests = [
    [unindexed('eventTime'), '>=', filter.from],
    [unindexed('eventTime'), '<', filter.before],
    [unindexed('recordTime'), '>=', filter.recordedFrom],
    [unindexed('recordTime'), '<', filter.recordedBefore],
    ...equals.map(([column, values]) => [column, 'in', values]),
  ].filter(([, , value]) => value !== undefined);
  const found = await runSlice(() =>
    tests
      .reduce((query, test) => query.where(...test), recordsFor(reader))
      .select(['sequence', 'eventTime', 'codeCount'])
      .where(sql`sequence ${jsonRows(reader.dialect).amongIds(sequences)}`)
      .execute(),
  );
  const bySequence = new Map(found.map(row => [row.sequence, row]));
  const rows = sequences.flatMap(sequence => bySequence.get(sequence) ?? []);
  yield* matches.length > 0 ? rowsListingUnits(reader, matches, rows) : rows;
}

/** The sequences of every record that lists one of some codes, and of a few more. */
async function sequencesNaming(reader, keys) {
  const { tenantId, partnerGln } = reader;
  const { lookUp } = jsonRows(reader.dialect);
  const records = test =>
    lookUp('epcis_records', 'r', sql`${isOwnRecord(reader, 'r')} and ${test}`);
  const joins = partnerGln
    ? [
        lookUp(
          'partner_codes',
          'c',
          sql`c.code_id = s.id and c.partner_gln = ${partnerGln}`,
        ),
        lookUp(
          'epcis_records',
          'o',
          sql`o.tenant_id = ${tenantId} and o.partner_gln = c.partner_gln and o.sequence = c.sequence`,
        ),
        // The same id also finds its error declaration.
        records(sql`r.id = o.id`),
      ]
    : [
        lookUp('steps', 'e', sql`e.code_id = s.id`),
        records(sql`r.event_id = e.event_id`),
      ];
  const from = sql.join(
    [stockByKeys(reader, [...keys]), ...joins],
    sql` cross join `,
  );
  return (await selectArrays(reader, sql`r.sequence`, from)).flat();
}

/** The only sequences that can pass a filter, if it names ids or units. */
function candidatesFor(reader, { equals = [], matches: [match] = [] }) {
  const [, ids] = equals.find(([column]) => column === 'id') ?? [];
  return ids
    ? sequencesOf(recordsBy(reader, 'id', ids))
    : match && sequencesNaming(reader, match.keys);
}

/** The sequence of the first record that was stored at or after a time. */
async function firstSince(reader, time) {
  const [first = Infinity] = await sequencesOf(
    recordsFor(reader)
      .where('recordTime', '>=', time)
      .orderBy('recordTime')
      .orderBy('sequence')
      .limit(1),
  );
  return first;
}

/** Lists of the sequences from `first` to `last` that are worth a look. */
async function* inStoredOrder(reader, filter, first, last) {
  const { recordedFrom, recordedBefore } = filter;
  const candidates = await runSlice(async () => {
    if (recordedFrom !== undefined) {
      first = Math.max(first, await firstSince(reader, recordedFrom));
    }
    if (recordedBefore !== undefined) {
      last = Math.min(last, (await firstSince(reader, recordedBefore)) - 1);
    }
    return candidatesFor(reader, filter);
  });
  if (candidates) {
    const due = [...new Set(candidates)].filter(
      at => at >= first && at <= last,
    );
    yield* chunksOf(
      due.sort((a, b) => a - b),
      WINDOW,
    );
    return;
  }
  for (let from = first; from <= last; from += WINDOW) {
    const length = Math.min(WINDOW, last - from + 1);
    yield Array.from({ length }, (_, index) => from + index);
  }
}

/** Lists of the sequences up to `upTo` in a filter's span of event time, from a place on. */
async function* inEventOrder(reader, { before }, { upTo, ...place }) {
  for (let next = place; next;) {
    const { eventTime, sequence } = next;
    const rows = await runSlice(() =>
      recordsFor(reader)
        .select(['eventTime', 'sequence'])
        .where(sql`(event_time, sequence) >= (${eventTime}, ${sequence})`)
        .where('eventTime', '<', before ?? Number.MAX_SAFE_INTEGER)
        .orderBy('eventTime')
        .orderBy('sequence')
        .limit(WINDOW + 1)
        .execute(),
    );
    [next] = rows.splice(WINDOW);
    yield rows.map(row => row.sequence).filter(at => at <= upTo);
  }
}

/** A walk goes by event time when nothing else narrows it. */
async function firstPlace(reader, filter) {
  const { from, before, recordedFrom, matches = [] } = filter;
  const byEventTime =
    (from ?? before) !== undefined &&
    recordedFrom === undefined &&
    matches.length === 0;
  return {
    upTo: byEventTime ? (await runSlice(() => lastRecord(reader))).sequence : 0,
    eventTime: from ?? Number.MIN_SAFE_INTEGER,
    sequence: 1,
  };
}

async function* sequencesFrom(reader, filter, start) {
  if (start.sequence <= start.upTo) {
    yield* inEventOrder(reader, filter, start);
  }
  let first = Math.max(start.sequence, start.upTo + 1);
  for (;;) {
    // In this order, so that a shipment is either still due or all there.
    const [due, last] = await runSlice(async () => [
      reader.partnerGln && (await nextUnpublished(reader)),
      (await lastRecord(reader)).sequence,
    ]);
    yield* inStoredOrder(reader, filter, first, last);
    if (!due) {
      return;
    }
    await publishShipment(reader, due);
    first = Math.max(first, last + 1);
  }
}

/**
 * Each record that passes a filter, as `{ upTo, eventTime, sequence, codeCount }`.
 * A later walk can `start` at any of them.
 *
 * Records up to the sequence `upTo`, which were there when the walk began, come
 * by event time. The rest come as they were stored. So a record that is stored
 * on the way is met once, whatever its date. A partner's shipments are published
 * as its walk reaches them.
 */
export async function* walkRecords(reader, filter, start) {
  const place = start ?? (await firstPlace(reader, filter));
  for await (const sequences of sequencesFrom(reader, filter, place)) {
    for await (const row of rowsPassing(reader, filter, sequences)) {
      yield { ...row, upTo: place.upTo };
    }
  }
}
