import { setTimeout as sleep } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { createInOrder } from '../../core/index.js';
import { pauseAfter } from '../http/largeUploads.js';
import { createSharedWork } from '../work/sharedWork.js';
import { applyOnePart } from './applyParts.js';
import { importFile } from './importFile.js';
import captureRoutes from './routes/capture.js';
import phoneRoutes from './routes/phone.js';
import { countAnnounced } from './tally.js';

// Larger files are read one at a time, since each may need most of the heap.
const SMALL_FILE_BYTES = 8 * 2 ** 20;

/** Phones' and partners' routes, and `app.deliveries` for work that outlasts a transaction. */
export default fp(async function deliveryWork(app) {
  const [smallFiles, largeFiles] = [createInOrder(), createInOrder()];
  const shared = createSharedWork();
  let isClosing = false;

  const apply = (tenantId, id) =>
    shared.run(`apply ${id}`, async () => {
      while (!isClosing) {
        const start = performance.now();
        if (
          !(await app.ledger.write(tenantId, scope => applyOnePart(scope, id)))
        ) {
          return;
        }
        await sleep(pauseAfter(performance.now() - start));
      }
    });

  /** `where` is a filter of `supplierDeliveries`. */
  async function applyAll(where) {
    const unapplied = await app.db
      .selectFrom('supplierDeliveries')
      .select(['tenantId', 'id'])
      .where(eb => eb('isApplied', '=', eb.lit(0)))
      .where(where)
      .orderBy('id')
      .execute();
    for (const { tenantId, id } of unapplied) {
      await apply(tenantId, id);
    }
  }

  const inBackground = work =>
    work.catch(error =>
      app.log.warn({ err: error }, 'could not finish a delivery'),
    );

  /** Carries on with what a process that died has left, in one company or in all. */
  function resume(tenantId) {
    inBackground(applyAll(eb => eb.and(tenantId ? { tenantId } : {})));
  }

  const countOnce = (tenantId, row) =>
    shared.run(`count ${tenantId} ${row.id} ${row.changedVersion}`, () =>
      countAnnounced(app, tenantId, row),
    );

  app.decorate('deliveries', {
    resume,
    inBackground,

    accept: (tenantId, upload, options) =>
      (upload.size > SMALL_FILE_BYTES ? largeFiles : smallFiles)(() =>
        importFile(app, tenantId, upload, options),
      ),

    /** Resolves when the ledger has all that an accepted file announces or takes back. */
    applyFile({ result }) {
      const { deliveries, inError } = JSON.parse(result);
      const ids = [...inError, ...deliveries].map(delivery => delivery.id);
      return applyAll(eb => eb('id', 'in', ids));
    },

    /** After a void: voids the other parts of a delivery, if it was one's. */
    applyVoids: tenantId =>
      applyAll(eb =>
        eb('tenantId', '=', tenantId).and('voided', 'is not', null),
      ),

    /** Counts what deliveries announced, where that is not known yet. */
    async withAnnounced(tenantId, rows) {
      for (const row of rows) {
        row.announced = Math.max(
          row.announced ?? (await countOnce(tenantId, row)),
          row.outstanding,
        );
      }
      return rows;
    },
  });

  app.addHook('onReady', async () => resume());
  app.addHook('onClose', async () => {
    isClosing = true;
    await shared.allFinished();
  });

  app
    .register(phoneRoutes)

    .register(captureRoutes);
});
