import { randomUUID } from 'node:crypto';
import { chunksOf } from '../../../core/chunks.js';
import { counted } from '../../../core/counted.js';
import { listProducts, ownersOf } from '../../company/products.js';
import { invalid, notFound } from '../../errors.js';
import { countAgain } from '../../pickLists/changes.js';
import { startedListIds } from '../../pickLists/queries.js';
import { ROWS_PER_STATEMENT } from '../limits.js';
import { quoted } from '../quoted.js';
import { mapRows } from '../spreadsheets/rows.js';
import {
  addLine,
  placesByName,
  readHeading,
  readLine,
} from './pickListValues.js';
import { GTIN_COLUMN } from './titles.js';

const COLUMNS = {
  name: {
    titles: ['List', 'List name', 'Picking list'],
    fallbacks: [
      'Pick list',
      'Lista',
      'Nombre de la lista',
      'Lista de picking',
      'Lista de preparación',
    ],
  },
  op: {
    titles: ['Operation', 'Op'],
    fallbacks: ['Operación', 'Tipo de operación'],
  },
  location: {
    titles: ['Location', 'Location GLN'],
    fallbacks: ['Site', 'Warehouse', 'Almacén', 'Centro', 'Ubicación'],
  },
  counterpart: {
    titles: ['Counterpart', 'Counterpart GLN'],
    fallbacks: ['Contraparte'],
    optional: true,
  },
  orderNumber: {
    titles: ['Order number', 'Customer order'],
    fallbacks: ['Purchase order', 'PO number', 'Número de pedido'],
    optional: true,
  },
  gtin: GTIN_COLUMN,
  quantity: {
    titles: ['Quantity', 'Qty', 'Expected qty'],
    fallbacks: ['Cantidad', 'Cant.', 'Units', 'Unidades', 'Uds.'],
  },
};

const EDITED = [
  'name',
  'op',
  'locationId',
  'counterpartGln',
  'orderNumber',
  'lines',
];

// One order is often packed, shipped and received under the same name.
const identityOf = ({ locationId, op, name }) => `${locationId} ${op} ${name}`;

async function contextOf(db, tenantId) {
  const rowsOf = (table, columns) =>
    db
      .selectFrom(table)
      .select(columns)
      .where('tenantId', '=', tenantId)
      .execute();
  const lists = await rowsOf('pickLists', ['id', 'closedAt', ...EDITED]);
  const locations = await rowsOf('locations', ['id', 'gln', 'name']);
  const partners = await rowsOf('partners', ['gln', 'name']);
  return {
    locations,
    locationsByName: placesByName(locations),
    counterpartsByName: placesByName([...locations, ...partners]),
    lists: new Map(lists.map(list => [identityOf(list), list])),
    started: await startedListIds({ db }, tenantId),
    owners: ownersOf(await listProducts({ db }, tenantId)),
  };
}

function requireOpen(list) {
  if (list?.closedAt) {
    throw invalid(
      `List ${quoted(list.name)} has been picked or closed: a new list needs a new name.`,
      'name',
    );
  }
}

async function write(scope, lists, { started }) {
  const { db, tenantId, now } = scope;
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
            Object.fromEntries(EDITED.map(c => [c, eb.ref(`excluded.${c}`)])),
          ),
      )
      .execute();
  }
  await countAgain(
    scope,
    lists.map(({ id }) => id).filter(id => started.has(id)),
  );
}

/** `scope` is `{ db, dialect, tenantId, now }`. With an `id`, that list is replaced. */
export async function savePickList(scope, texts, id) {
  const context = await contextOf(scope.db, scope.tenantId);
  const current = [...context.lists.values()].find(l => l.id === id);
  if (id && !current) {
    throw notFound('picking list');
  }
  requireOpen(current);
  const list = {
    id: id ?? randomUUID(),
    ...readHeading(texts, context),
    lines: [],
  };
  if (
    context.started.has(id) &&
    (list.op !== current.op || list.locationId !== current.locationId)
  ) {
    throw invalid(
      'A list that has events keeps its operation and location.',
      list.op === current.op ? 'location' : 'op',
    );
  }
  const namesake = context.lists.get(identityOf(list));
  if (namesake && namesake !== current) {
    throw invalid(
      `A list for this operation and location is already named ${quoted(list.name)}.`,
      'name',
    );
  }
  texts.lines.forEach((line, at) =>
    addLine(`lines.${at}`, list.lines, readLine(`lines.${at}`, line, context)),
  );
  await write(scope, [list], context);
  return list;
}

function sizeOf(lines) {
  const units = lines.reduce((sum, line) => sum + line.expectedQty, 0);
  return `${counted(lines.length, 'line')}, ${counted(units, 'unit')}`;
}

function changeOf(list, { lists, locations }) {
  const { name, op, lines } = list;
  const site = locations.find(({ id }) => id === list.locationId);
  const detail = `${site.name}, ${op}: ${sizeOf(lines)}`;
  const before = lists.get(identityOf(list));
  if (!before) {
    return { action: 'added', name, detail };
  }
  const differences = [
    before.lines !== JSON.stringify(lines) &&
      `had ${sizeOf(JSON.parse(before.lines))}`,
    before.counterpartGln !== list.counterpartGln &&
      `counterpart was ${before.counterpartGln ?? 'none'}`,
    before.orderNumber !== list.orderNumber &&
      `order number was ${before.orderNumber ?? 'none'}`,
  ].filter(Boolean);
  return {
    action: differences.length > 0 ? 'replaced' : 'unchanged',
    name,
    detail: [detail, ...differences].join('; '),
  };
}

/** Adds the file's lists, and replaces open ones of the same name, operation and location. */
async function plan(scope, rows) {
  const context = await contextOf(scope.db, scope.tenantId);
  const lists = new Map();
  const warnings = [];
  mapRows(rows, (texts, row) => {
    const heading = readHeading(texts, context);
    const line = readLine('line', texts, context);
    const identity = identityOf(heading);
    if (!lists.has(identity)) {
      const stored = context.lists.get(identity);
      requireOpen(stored);
      lists.set(identity, {
        id: stored?.id ?? randomUUID(),
        ...heading,
        lines: [],
      });
    }
    const list = lists.get(identity);
    if (
      heading.counterpartGln !== list.counterpartGln ||
      heading.orderNumber !== list.orderNumber
    ) {
      throw invalid(
        `An earlier row gives list ${quoted(list.name)} another counterpart or order number.`,
      );
    }
    addLine('line', list.lines, line);
    if (!context.owners.has(line.gtin)) {
      warnings.push({ row, cause: `GTIN ${line.gtin} is in no product.` });
    }
  });
  const read = [...lists.values()];
  const changes = read.map(list => changeOf(list, context));
  const differing = read.filter((_, at) => changes[at].action !== 'unchanged');
  return { changes, warnings, write: () => write(scope, differing, context) };
}

export const PICK_LIST_IMPORT = { columns: COLUMNS, plan };
