import { MIMEType } from 'node:util';
import {
  CSV_TYPE,
  MAX_SPREADSHEET_BYTES,
  XLSX_TYPE,
} from '../../core/spreadsheets.js';
import { changeCatalogue } from '../catalogue/change.js';
import { ApiError } from '../errors.js';
import {
  BOOLEAN,
  INTEGER,
  listOf,
  objectOf,
  TEXT,
  TYPED,
} from '../http/schemas.js';
import { PROBLEMS_SHOWN } from './rows.js';
import { openTable } from './table.js';

const TYPES = [CSV_TYPE, XLSX_TYPE];

// What overwrites comes first, so that many additions cannot hide it.
const LISTED_ACTIONS = ['replaced', 'changed', 'added'];
const CHANGES_LISTED = 500;

const OPTIONS = objectOf(
  {},
  {
    preview: { ...BOOLEAN, description: 'Report, and store nothing' },
    columns: {
      ...TYPED,
      description: "Each column's field, in place of its title: gtin,,name",
    },
  },
);

const REPORT = objectOf({
  added: INTEGER,
  updated: INTEGER,
  unchanged: INTEGER,
  changes: listOf(objectOf({ action: TEXT, name: TEXT }, { detail: TEXT })),
  warningCount: INTEGER,
  warnings: listOf(objectOf({ row: INTEGER, cause: TEXT })),
  ignoredColumns: listOf(TEXT),
  ignoredSheets: listOf(TEXT),
  layout: objectOf({
    columns: listOf(objectOf({ title: TEXT, sample: TEXT, field: TEXT })),
    fields: listOf(objectOf({ field: TEXT, title: TEXT })),
  }),
});

export function acceptSpreadsheets(app) {
  app.addContentTypeParser(
    TYPES,
    { parseAs: 'buffer' },
    async (request, bytes) => {
      await app.waitForEarlierUploads(request);
      return bytes;
    },
  );
}

function fileOf({ body, headers, query }) {
  const type = Buffer.isBuffer(body) && new MIMEType(headers['content-type']);
  if (!TYPES.includes(type.essence)) {
    throw new ApiError(
      415,
      'unsupported_type',
      `Send the file as ${TYPES.join(' or ')}.`,
    );
  }
  return {
    bytes: body,
    type: type.essence,
    charset: type.params.get('charset') ?? undefined,
    chosen: query.columns?.split(','),
  };
}

function reportOf({ changes, warnings = [] }) {
  const those = wanted => changes.filter(({ action }) => action === wanted);
  const listed = LISTED_ACTIONS.flatMap(those);
  const added = those('added').length;
  return {
    added,
    updated: listed.length - added,
    unchanged: changes.length - listed.length,
    changes: listed.slice(0, CHANGES_LISTED),
    warningCount: warnings.length,
    warnings: warnings.slice(0, PROBLEMS_SHOWN),
  };
}

/**
 * Declares the route that imports a spreadsheet with these `columns`, which are
 * as `openTable` takes them.
 *
 * `plan({ db, tenantId, now }, rows)` stores nothing. It returns:
 *
 * changes   `[{ item, action, name, detail }]`: added, changed, replaced or unchanged
 * warnings  `[{ row, cause }]`, optional
 * write     stores the items that differ, and is not called for a preview
 */
export function offerImport(app, route, { path, summary, columns, plan }) {
  const preview = (tenantId, rows) =>
    plan({ db: app.db, tenantId, now: app.now() }, rows);

  const store = (tenantId, rows) =>
    changeCatalogue(app, tenantId, async scope => {
      const planned = await plan(scope, rows);
      const differing = planned.changes.filter(
        ({ action }) => action !== 'unchanged',
      );
      await planned.write(differing.map(change => change.item));
      return planned;
    });

  route(
    'POST',
    path,
    {
      summary,
      consumes: TYPES,
      options: { bodyLimit: MAX_SPREADSHEET_BYTES },
      querystring: OPTIONS,
      reply: REPORT,
    },
    async (tenantId, request) => {
      const { readRows, ...table } = await openTable(fileOf(request), columns);
      const run = request.query.preview ? preview : store;
      try {
        return { ...reportOf(await run(tenantId, readRows())), ...table };
      } catch (error) {
        // The cause may be a column that was taken for another.
        error.extra = { ...error.extra, layout: table.layout };
        throw error;
      }
    },
  );
}
