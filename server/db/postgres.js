import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { postgresChannel } from './postgresChannel.js';

const CONNECT_TIMEOUT_MS = 10000;

export function connectPostgres(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    fallback_application_name: 'sct',
  };
  const pool = new pg.Pool({ ...settings, types });
  // A dropped connection fails the query that uses it, and the pool replaces
  // it. An error event that nobody hears would end the process instead.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return {
    kyselyDialect: new PostgresDialect({ pool }),
    channel: postgresChannel(pool, settings),
  };
}
