import { randomUUID } from 'node:crypto';
import { chunksOf } from '../../../core/chunks.js';
import { listProducts } from '../../company/products.js';
import { invalid, notFound } from '../../errors.js';
import { ROWS_PER_STATEMENT } from '../limits.js';
import { quoted } from '../quoted.js';
import { mapRows, readTable } from './csv.js';
import { addLine, readHeading, readLine } from './pickListValues.js';
import { ownersOf } from './products.js';

const COLUMNS = {
  name: { titles: ['List', 'List name', 'Picking list'] },
  op: { titles: ['Operation', 'Op'] },
  location: { titles: ['Location', 'Location GLN'] },
  counterpart: { titles: ['Counterpart', 'Counterpart GLN'], optional: true },
  gtin: { titles: ['GTIN', 'EAN', 'UPC', 'Barcode'] },
  quantity: { titles: ['Quantity', 'Qty', 'Expected qty'] },
};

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
  for (const batch of chunksOf(lists, ROWS_PER_STATEMENT)) {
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
