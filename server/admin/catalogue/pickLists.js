import { randomUUID } from 'node:crypto';
import { OPERATION_NAMES, OPERATIONS } from '../../../core/operations.js';
import { listProducts } from '../../company/products.js';
import { invalid, notFound } from '../../errors.js';
import { MAX_PICK_LINES } from '../limits.js';
import { quoted } from '../quoted.js';
import { readGln, readGtin, readName, readQuantity } from '../values.js';
import { batchesOf } from './batches.js';
import { mapRows, readTable } from './csv.js';
import { ownersOf } from './products.js';

const COLUMNS = {
  name: { titles: ['List', 'List name', 'Picking list'] },
  op: { titles: ['Operation', 'Op'] },
  location: { titles: ['Location', 'Location GLN'] },
  counterpart: { titles: ['Counterpart', 'Counterpart GLN'], optional: true },
  gtin: { titles: ['GTIN', 'EAN', 'UPC', 'Barcode'] },
  quantity: { titles: ['Quantity', 'Qty', 'Expected qty'] },
};

const PICKING_OPS = OPERATION_NAMES.filter(
  op => OPERATIONS[op].fields.pickList,
);

async function contextOf(db, tenantId) {
  const rowsOf = (table, columns) =>
    db
      .selectFrom(table)
      .select(columns)
      .where('tenantId', '=', tenantId)
      .execute();
  const lists = await rowsOf('pickLists', ['id', 'name', 'closedAt']);
  return {
    locations: await rowsOf('locations', ['id', 'gln', 'name']),
    listsByName: new Map(lists.map(list => [list.name, list])),
    owners: ownersOf(await listProducts({ db }, tenantId)),
  };
}

/** A place is given by its GLN or, for one of the company's own, its name. */
function readPlace(field, text, locations) {
  const name = text.normalize().replace(/\s+/g, ' ').trim().toLowerCase();
  const named = locations.filter(place => place.name.toLowerCase() === name);
  if (named.length > 1) {
    throw invalid(
      `Several locations are named ${quoted(text)}: give the GLN.`,
      field,
    );
  }
  if (named.length === 0 && /\p{L}{2}/u.test(name)) {
    throw invalid(`No location is named ${quoted(text)}.`, field);
  }
  return named[0]?.gln ?? readGln(field, text);
}

function readHeading({ counterpart = '', ...texts }, { locations }) {
  const name = readName('name', texts.name);
  const op = texts.op.toLowerCase();
  if (!PICKING_OPS.includes(op)) {
    throw invalid(
      `Operation ${quoted(texts.op)} must be one of ${PICKING_OPS.join(', ')}.`,
      'op',
    );
  }
  const gln = readPlace('location', texts.location, locations);
  const location = locations.find(place => place.gln === gln);
  if (!location) {
    throw invalid(`None of your locations has GLN ${gln}.`, 'location');
  }
  const counterpartGln = counterpart.trim()
    ? readPlace('counterpart', counterpart, locations)
    : null;
  if (counterpartGln && !OPERATIONS[op].counterpart) {
    throw invalid(`An ${op} has no counterpart.`, 'counterpart');
  }
  if (counterpartGln === gln) {
    throw invalid('The counterpart must be another location.', 'counterpart');
  }
  return { name, op, locationId: location.id, counterpartGln };
}

function readLine(field, texts, { owners }) {
  const gtin = readGtin(`${field}.gtin`, texts.gtin);
  return {
    gtin: owners.get(gtin)?.gtin ?? gtin,
    expectedQty: readQuantity(`${field}.quantity`, texts.quantity),
  };
}

function addLine(field, lines, line) {
  if (lines.some(({ gtin }) => gtin === line.gtin)) {
    throw invalid(
      `Product ${line.gtin} is on this list twice: give one total.`,
      `${field}.gtin`,
    );
  }
  if (lines.length === MAX_PICK_LINES) {
    throw invalid(
      `A list has ${MAX_PICK_LINES} lines at most.`,
      `${field}.gtin`,
    );
  }
  lines.push(line);
}

function requireOpen(list) {
  if (list?.closedAt) {
    throw invalid(
      `List ${quoted(list.name)} has been picked: a new list needs a new name.`,
      'name',
    );
  }
}

async function write({ db, tenantId, now }, lists) {
  const replaced = ['name', 'op', 'locationId', 'counterpartGln', 'lines'];
  for (const batch of batchesOf(lists)) {
    await db
      .insertInto('pickLists')
      .values(
        batch.map(list => ({
          ...list,
          tenantId,
          lines: JSON.stringify(list.lines),
          createdAt: now,
        })),
      )
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(eb =>
            Object.fromEntries(replaced.map(c => [c, eb.ref(`excluded.${c}`)])),
          ),
      )
      .execute();
  }
}

/** `scope` is `{ db, tenantId, now }`. With an `id`, that list is replaced. */
export async function savePickList(scope, texts, id) {
  const context = await contextOf(scope.db, scope.tenantId);
  const current = [...context.listsByName.values()].find(l => l.id === id);
  if (id && !current) {
    throw notFound('picking list');
  }
  requireOpen(current);
  const list = {
    id: id ?? randomUUID(),
    ...readHeading(texts, context),
    lines: [],
  };
  const namesake = context.listsByName.get(list.name);
  if (namesake && namesake !== current) {
    throw invalid(`A list is already named ${quoted(list.name)}.`, 'name');
  }
  texts.lines.forEach((line, at) =>
    addLine(`lines.${at}`, list.lines, readLine(`lines.${at}`, line, context)),
  );
  await write(scope, [list]);
  return list;
}

/** Adds the file's lists, and replaces open ones of the same name. */
export async function importPickLists(scope, bytes) {
  const context = await contextOf(scope.db, scope.tenantId);
  const { rows, ignoredColumns } = readTable(bytes, COLUMNS, texts => ({
    heading: readHeading(texts, context),
    line: readLine('line', texts, context),
  }));
  const lists = new Map();
  let updated = 0;
  mapRows(rows, ({ heading, line }) => {
    const { name } = heading;
    if (!lists.has(name)) {
      const stored = context.listsByName.get(name);
      requireOpen(stored);
      updated += stored ? 1 : 0;
      lists.set(name, {
        id: stored?.id ?? randomUUID(),
        ...heading,
        lines: [],
      });
    }
    const list = lists.get(name);
    if (Object.keys(heading).some(field => heading[field] !== list[field])) {
      throw invalid(
        `An earlier row gives list ${quoted(name)} another operation, location or counterpart.`,
        'name',
      );
    }
    addLine('line', list.lines, line);
  });
  await write(scope, [...lists.values()]);
  return { added: lists.size - updated, updated, ignoredColumns };
}
