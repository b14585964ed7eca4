import { randomUUID } from 'node:crypto';
import { counted } from '../../core/counted.js';
import { invalid } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { GTIN_COLUMN } from '../spreadsheets/gtinColumn.js';
import { mapRows } from '../spreadsheets/rows.js';
import { contextOf, identityOf, requireOpen, writeLists } from './save.js';
import { addLine, readHeading, readLine } from './values.js';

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
  const changes = [...lists.values()].map(item => ({
    item,
    ...changeOf(item, context),
  }));
  return {
    changes,
    warnings,
    write: differing => writeLists(scope, differing, context),
  };
}

export const PICK_LIST_IMPORT = { columns: COLUMNS, plan };
