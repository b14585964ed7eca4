import { DEFAULT_CONFIG } from '../../core/config.js';
import { docNumberPatternProblem } from '../../core/docNumber.js';
import { MAX_CODES_PER_EVENT } from '../../core/limits.js';
import { OPERATION_NAMES } from '../../core/operations.js';
import { invalid } from '../errors.js';
import { listOf, textUpTo } from '../http/schemas.js';
import {
  compileSchema,
  describeProblem,
  fieldAtFault,
} from '../http/validation.js';
import { CONFIG_CHANGED } from './context.js';
import { exclusively } from './exclusively.js';

const COMPANY_PREFIX = /^\d{6,12}$/;

/** Any of the fields of Config. */
export const CONFIG_SCHEMA = {
  type: 'object',
  additionalProperties: false,
  properties: {
    maxUnitsPerEvent: {
      type: 'integer',
      minimum: 1,
      maximum: MAX_CODES_PER_EVENT,
    },
    manualEntryAllowed: { type: 'boolean' },
    strictPicking: { type: 'boolean' },
    autoNextOnComplete: { type: 'boolean' },
    docNumberPattern: textUpTo(200),
    enabledOps: {
      ...listOf({ type: 'string', enum: OPERATION_NAMES }),
      uniqueItems: true,
    },
    companyPrefixes: {
      ...listOf(textUpTo(40)),
      uniqueItems: true,
      maxItems: 1000,
    },
  },
};

const fitsSchema = compileSchema(CONFIG_SCHEMA);

function check(changes) {
  if (!fitsSchema(changes)) {
    throw invalid(
      describeProblem(fitsSchema.errors, 'The configuration'),
      fieldAtFault(fitsSchema.errors),
    );
  }
  const { docNumberPattern, companyPrefixes } = changes;
  const problem = docNumberPattern && docNumberPatternProblem(docNumberPattern);
  if (problem) {
    throw invalid(
      `The document number pattern cannot be used: ${problem}.`,
      'docNumberPattern',
    );
  }
  const prefix = companyPrefixes?.find(text => !COMPANY_PREFIX.test(text));
  if (prefix) {
    throw invalid(
      `"${prefix}" is not a company prefix of 6 to 12 digits.`,
      'companyPrefixes',
    );
  }
}

export async function readConfig({ db }, tenantId) {
  const { config } = await db
    .selectFrom('tenants')
    .select('config')
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
  // A field that a later version adds takes its default.
  return { ...DEFAULT_CONFIG, ...JSON.parse(config) };
}

/** Changes the given fields, tells the phones, and returns the whole Config. */
export async function updateConfig(app, tenantId, changes) {
  check(changes);
  const config = await exclusively(app.db, tenantId, async db => {
    const changed = { ...(await readConfig({ db }, tenantId)), ...changes };
    await db
      .updateTable('tenants')
      .set({ config: JSON.stringify(changed) })
      .where('id', '=', tenantId)
      .execute();
    return changed;
  });
  await app.notify(tenantId, CONFIG_CHANGED);
  return config;
}
