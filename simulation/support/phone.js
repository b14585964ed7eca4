import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { WebSocket } from 'ws';
import { packArchive } from '../../src/device/archive.web.js';
import { createStores } from '../../src/store/createStores.js';
import { sqliteAdapter } from './sqlite.js';

export const PIN = '2468';

const overHttp = axios.getAdapter('http');

function listeners() {
  const set = new Set();
  return {
    watch(listener) {
      set.add(listener);
      return () => set.delete(listener);
    },
    tell: value => set.forEach(listener => listener(value)),
  };
}

function memoryStorage(values) {
  return {
    getItem: async name => values.get(name) ?? null,
    setItem: async (name, value) => values.set(name, value),
    removeItem: async name => values.delete(name),
  };
}

/**
 * The app's real stores, repository and API client in Node, with no screens.
 *
 * live          real timers and a real socket; otherwise it acts only when asked
 * openDatabase  gives the adapter for a name, once
 * send          carries a request, as an axios adapter does
 * now           the true time, to which `skew` is added
 *
 * Set `online`, `skew` or `intercept(config, send)` on the phone at any time.
 * Add to `slept` any time for which its monotonic clock stood still.
 */
export function createPhone(options = {}) {
  const {
    live = false,
    deviceId = randomUUID(),
    openDatabase = () => sqliteAdapter(),
    send = overHttp,
    now = Date.now,
  } = options;
  const phone = {
    online: true,
    skew: 0,
    slept: 0,
    intercept: (config, next) => next(config),
    buzzes: [],
    databases: new Map(),
    values: new Map(),
  };
  let app;
  let network;
  let foreground;
  let life;

  function launch() {
    const mine = (life = {});
    // A killed app can finish nothing that it had begun.
    const whileAlive = methods =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          (...args) =>
            life === mine ? method(...args) : new Promise(() => {}),
        ]),
      );
    network = listeners();
    foreground = listeners();
    app = createStores({
      appVersion: 'test',
      debug: false,
      defaultServer: '',
      storage: whileAlive(memoryStorage(phone.values)),
      getDeviceId: async () => deviceId,
      now: () => now() + phone.skew,
      elapsed: () => now() - phone.slept,
      buzz: kind => phone.buzzes.push(kind),
      watchNetwork: network.watch,
      watchForeground: foreground.watch,
      async openDatabase(name) {
        if (!phone.databases.has(name)) {
          phone.databases.set(name, await openDatabase(name));
        }
        const db = phone.databases.get(name);
        return whileAlive({
          query: (...args) => db.query(...args),
          batch: list => db.batch(list),
          snapshot: () => db.snapshot(),
          close: async () => {},
        });
      },
      packArchive,
      ...whileAlive({
        adapter: async config => {
          if (!phone.online) {
            throw new Error('Network Error');
          }
          return phone.intercept(config, send);
        },
      }),
      openSocket(url) {
        if (!phone.online) {
          throw new Error('Network Error');
        }
        return live ? new WebSocket(url) : { close() {} };
      },
      after(ms, task) {
        const timer = live && setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
    });
    phone.app = app;
    return phone.session.start();
  }

  // `phone.draft` is `useDraft.getState()`, and so on.
  for (const name of [
    'Session',
    'Sync',
    'Reference',
    'Events',
    'Stock',
    'Draft',
    'Deliveries',
  ]) {
    Object.defineProperty(phone, name.toLowerCase(), {
      get: () => app[`use${name}`].getState(),
    });
  }

  return Object.assign(phone, {
    launch,

    /** Ends the app wherever it is. Only what it had stored remains. */
    kill() {
      life = undefined;
      app.leave();
    },

    async restart() {
      phone.kill();
      await launch();
      await phone.session.unlock(PIN);
    },

    setOnline(online) {
      phone.online = online;
      network.tell(online);
    },

    setForeground: isActive => foreground.tell(isActive),

    /** Enrols with `{ server, invitationCode, username, password }` and syncs. */
    async enrol(details) {
      if (!app) {
        await launch();
      }
      await phone.session.enrol(details);
      await phone.session.setPin(PIN);
      await phone.sync.sync();
      return phone;
    },
  });
}
