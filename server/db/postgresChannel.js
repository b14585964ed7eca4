import { randomUUID } from 'node:crypto';
import pg from 'pg';

const CHANNEL = 'sct';
const CHECK_INTERVAL_MS = 1000;
const CHECK_TIMEOUT_MS = 10000;

function parse(payload) {
  try {
    return JSON.parse(payload) ?? {};
  } catch {
    return {};
  }
}

/** Messages among processes by LISTEN and NOTIFY. A process does not hear its own. */
export function postgresChannel(pool, settings) {
  const self = randomUUID();

  async function publish(message) {
    const payload = JSON.stringify({ sender: self, message });
    await pool.query('select pg_notify($1, $2)', [CHANNEL, payload]);
  }

  async function connect(onMessage) {
    const client = new pg.Client({
      ...settings,
      query_timeout: CHECK_TIMEOUT_MS,
    });
    // The next check finds the loss.
    client.on('error', () => {});
    client.on('notification', ({ payload }) => {
      const { sender, message } = parse(payload);
      if (message && sender !== self) {
        onMessage(message);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return client;
  }

  async function listen({ onMessage, onGap }) {
    let client = await connect(onMessage);
    let checking;

    // Asking also finds a connection that died without a word.
    async function check() {
      try {
        await client.query('select 1');
      } catch {
        await client.end();
        client = await connect(onMessage);
        onGap();
      }
    }

    const timer = setInterval(() => {
      checking ??= check()
        .catch(() => {})
        .finally(() => {
          checking = undefined;
        });
    }, CHECK_INTERVAL_MS).unref();

    return async () => {
      clearInterval(timer);
      await checking;
      await client.end();
    };
  }

  return { publish, listen };
}
