import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { createInOrder } from '../../core/index.js';
import { createSharedWork } from '../work/sharedWork.js';
import { moveSomeContents } from './moveContents.js';
import { readingScope, writingScope } from './scope.js';

/**
 * `app.ledger.read` and `app.ledger.write` each take a tenant's id and run
 * `work(scope)` in a transaction.
 */
export default fp(async function ledger(app) {
  const { dialect, now } = app;

  /** Runs each tenant's work one at a time. */
  function queued(begin, scopeOf) {
    const queues = new Map();
    return (tenantId, work) => {
      if (!queues.has(tenantId)) {
        queues.set(tenantId, createInOrder());
      }
      return queues.get(tenantId)(() =>
        begin().execute(async db =>
          work(await scopeOf({ db, dialect, now }, tenantId)),
        ),
      );
    };
  }

  // A tenant's writers wait here, not on its lock with a pooled connection each.
  const locked = queued(() => app.db.transaction(), writingScope);

  // Pages are built on this thread. Side by side they would come no sooner, and
  // each statement of the writer that holds the lock would wait for them all.
  const read = queued(
    () =>
      app.db
        .transaction()
        .setAccessMode('read only')
        .setIsolationLevel('repeatable read'),
    readingScope,
  );

  const tell = (tenantId, news) =>
    news.forEach((sites, type) => app.notify(tenantId, type, sites));

  /** A transaction for each chunk, so that other requests are served in between. */
  async function moveContents(tenantId, version) {
    const news = new Map();
    for (let more = true; more;) {
      await yieldToEventLoop();
      more = await locked(tenantId, scope =>
        moveSomeContents({ ...scope, news }, version),
      );
    }
    tell(tenantId, news);
  }

  const shared = createSharedWork();

  /** Resolves when all contents have followed the containers that a version moved. */
  const finishMove = (tenantId, version) =>
    shared.run(`${tenantId} ${version}`, () => moveContents(tenantId, version));

  /** For a move that a process may have left when it died. */
  const resumeMove = (tenantId, version) =>
    finishMove(tenantId, version).catch(error =>
      app.log.warn({ err: error }, 'could not finish moving stock'),
    );

  async function write(tenantId, work) {
    const { scope, result } = await locked(tenantId, async opened => ({
      scope: opened,
      result: await work(opened),
    }));
    if (scope.unfinishedMove) {
      await finishMove(tenantId, scope.unfinishedMove);
    }
    tell(tenantId, scope.news);
    return result;
  }

  app.decorate('ledger', { read, write, resumeMove });

  app.addHook('onReady', async () => {
    const moves = await app.db
      .selectFrom('stockMoves')
      .select(['tenantId', 'version'])
      .distinct()
      .execute();
    moves.forEach(({ tenantId, version }) => resumeMove(tenantId, version));
  });
  app.addHook('onClose', shared.allFinished);
});
