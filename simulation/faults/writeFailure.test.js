import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import which from 'which';
import { sqliteFile } from '../../server/db/sqlite.js';
import { isPostgres } from '../../server/testing/index.js';
import { until } from '../support/operator.js';
import { createCrew } from './support/crew.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';
import { seesFailure, watchRequests } from './support/requests.js';

const skip = isPostgres
  ? 'PostgreSQL writes in processes of its own'
  : !which.sync('prlimit', { nothrow: true }) && "needs Linux's prlimit";

/** The kernel refuses the process every write beyond this place in any file. */
const limitFiles = ({ pid }, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

const LIMITS = {
  'every write fails, the log included': async () => 1,
  'a write fails part of the way': async ({ dataDir }) =>
    (await stat(`${sqliteFile(dataDir)}-wal`)).size + 20000,
};

for (const [name, limitFor] of Object.entries(LIMITS)) {
  test(name, { ...BOUNDED, skip }, async t => {
    const deployment = await createDeployment(t);
    const logFile = join(deployment.store.dataDir, 'log');
    const server = await deployment.serve({ logFile });
    const crew = createCrew(t, deployment);
    const phone = await crew.enrol(server.url);
    await crew.receive(phone, 5);
    await crew.assertSettles();
    const requests = watchRequests([phone]);

    limitFiles(server, await limitFor(deployment.store));
    await crew.receive(phone, 500);
    await seesFailure(requests, '/events', '503');
    assert.equal(await phone.sync.sendDiagnostics(), 'queued');
    await seesFailure(requests, '/diagnostics', '503');
    assert.equal(phone.events.pendingCount, 1);
    assert.equal((await fetch(`${server.url}/health`)).status, 200);

    limitFiles(server, 'unlimited');
    await crew.assertSettles();
    await until(phone.app.useSync, sync => !sync.diagnosticsQueued);
    await server.stop();
    assert.match(await readFile(logFile, 'utf8'), /"stopping"/);
    await deployment.inspect(async ({ db }) => {
      const { rows } = await sql`pragma integrity_check`.execute(db);
      assert.deepEqual(rows, [{ integrityCheck: 'ok' }]);
      const kept = await db.selectFrom('diagnostics').select('id').execute();
      assert.equal(kept.length, 1);
    });
  });
}
