import { CONFIG_CHANGED } from '../../company/context.js';
import { exclusively } from '../../company/exclusively.js';
import { notFound } from '../../errors.js';

/** Runs `work({ db, tenantId, now })` whole or not at all, then tells the phones. */
export async function changeCatalogue(app, tenantId, work) {
  const result = await exclusively(app.db, tenantId, db =>
    work({ db, tenantId, now: app.now() }),
  );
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
