import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { postgresChannel } from './postgresChannel.js';

// Under a phone's own 10 seconds, so that it hears the 503. It also bounds the
// wait for a free connection.
const CONNECT_TIMEOUT_MS = 8000;

// Far above the largest event's longest statement, since an event that cannot
// meet it would never sync. A `query_timeout` in the URL replaces it.
const QUERY_TIMEOUT_MS = 60000;

/**
 * PostgreSQL gives up too, or a process that vanished would keep its company
 * locked. Poolers refuse these settings as start-up parameters.
 */
const limitSession = client =>
  client.query(
    `select set_config('statement_timeout', $1, false),
      set_config('idle_in_transaction_session_timeout', $1, false)`,
    [client.connectionParameters.query_timeout],
  );

// PostgreSQL overrates a recursive query, and would spend longer compiling it than running it.
const switchOffJit = client => client.query('set jit = off');

const TIME_LIMITS = {
  query_timeout: QUERY_TIMEOUT_MS,
  // Only in this mode does pg close a connection whose query timed out.
  // Otherwise it goes back to the pool and hangs the next request.
  pipeline: true,
  onConnect: client => limitSession(client).then(() => switchOffJit(client)),
};

function openPool(options) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...options, types });
  // A dropped connection fails the query that uses it, and the pool replaces
  // it. An error event that nobody hears would end the process instead.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function connectPostgres(connectionString) {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    fallback_application_name: 'sct',
  };
  const pool = openPool({ ...settings, ...TIME_LIMITS });
  return {
    kyselyDialect: new PostgresDialect({ pool }),
    // A migration takes as long as the data needs.
    migrationDialect: new PostgresDialect({
      pool: openPool({ ...settings, onConnect: switchOffJit }),
    }),
    channel: postgresChannel(pool, settings),
  };
}
