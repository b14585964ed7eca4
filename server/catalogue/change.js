import { CONFIG_CHANGED } from '../company/context.js';
import { notFound } from '../errors.js';

/** Runs `work` as one of the ledger's writes, then tells the phones. */
export async function changeCatalogue(app, tenantId, work) {
  const result = await app.ledger.write(tenantId, work);
  await app.notify(tenantId, CONFIG_CHANGED);
  return result;
}

export const deleteFromCatalogue = (
  app,
  tenantId,
  { table, column, value, thing },
) =>
  changeCatalogue(app, tenantId, async ({ db }) => {
    await db
      .deleteFrom(table)
      .where('tenantId', '=', tenantId)
      .where(column, '=', value)
      .returning(column)
      .executeTakeFirstOrThrow(() => notFound(thing));
  });
