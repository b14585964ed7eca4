// A partner's system. It knows EPCIS and none of the product's stock rules.
import assert from 'node:assert/strict';
import { checkDigit, keyFromUri } from '../../core/index.js';
import { call } from '../../server/testing/index.js';

/** The server, with a new token that reads all of an administrator's company. */
export async function asPartner(server, admin) {
  const { token } = await admin.ok('POST', '/epcis/tokens', {
    name: 'Reader',
    wholeCompany: true,
  });
  return { ...server, demo: { ...server.demo, epcisToken: token } };
}

/** Every record that a query gives, over all its pages. */
export async function readRecords(server, query) {
  const records = [];
  let url = `/epcis/events?${new URLSearchParams({ perPage: 50, ...query })}`;
  while (url) {
    const { status, headers, body } = await call(server, 'GET', url, {
      token: server.demo.epcisToken,
    });
    assert.equal(status, 200, body.error);
    records.push(...body.epcisBody.queryResults.resultsBody.eventList);
    url = /<(.+)>/.exec(headers.link)?.[1];
  }
  return records;
}

/** Asks only for what was recorded since it last asked. `poll` gives all it holds. */
export function createPoller(server) {
  const held = new Map();
  let since = new Date(0).toISOString();
  return {
    async poll() {
      for (const record of await readRecords(server, {
        GE_recordTime: since,
      })) {
        const name = `${record.eventID} ${'errorDeclaration' in record}`;
        assert.deepEqual(record, held.get(name) ?? record);
        held.set(name, record);
        since = record.recordTime > since ? record.recordTime : since;
      }
      return Array.from(held.values());
    },
  };
}

/** The records that were not declared in error, in order of `eventTime`. */
export function standing(records) {
  const withdrawn = new Set(
    records.filter(one => one.errorDeclaration).map(one => one.eventID),
  );
  return records
    .filter(record => !withdrawn.has(record.eventID))
    .sort((a, b) => Date.parse(a.eventTime) - Date.parse(b.eventTime));
}

export const keysIn = record =>
  (record.epcList ?? record.childEPCs ?? []).map(keyFromUri);

function glnIn(uri) {
  const digits = /sgln:(\d+)\.(\d+)/.exec(uri)?.slice(1).join('');
  return digits ? digits + checkDigit(digits) : uri.slice(-13);
}

function placeAfter({ disposition, bizLocation, destinationList }) {
  if (disposition === 'destroyed') {
    return { state: 'destroyed' };
  }
  return disposition === 'in_transit'
    ? { state: 'shipped', gln: glnIn(destinationList[0].destination) }
    : { state: 'inStock', gln: glnIn(bizLocation.id) };
}

/**
 * `{ state, gln, parentKey }` by key, from the standing records. As in EPCIS, a
 * code stays in its container until a record takes it out.
 */
export function replay(records) {
  const codes = new Map();
  const set = (key, fields) => codes.set(key, { ...codes.get(key), ...fields });
  const childrenOf = key =>
    [...codes.keys()].filter(other => codes.get(other).parentKey === key);
  function move(key, { state, gln }) {
    set(key, { state, gln });
    childrenOf(key).forEach(child => move(child, { state, gln }));
  }

  for (const record of standing(records)) {
    const keys = keysIn(record);
    const parentKey = record.parentID && keyFromUri(record.parentID);
    if (parentKey && record.action === 'DELETE') {
      childrenOf(parentKey)
        .filter(key => keys.length === 0 || keys.includes(key))
        .forEach(key => set(key, { parentKey: undefined }));
      // Unpacking moves nothing, but a record may say that the goods are elsewhere.
      if (record.bizLocation && record.bizLocation.id !== record.readPoint.id) {
        keys.forEach(key => move(key, placeAfter(record)));
      }
    } else if (parentKey) {
      for (const key of keys) {
        const former = codes.get(key)?.parentKey ?? parentKey;
        assert.equal(former, parentKey, `${key} is in two containers`);
        set(key, { parentKey });
      }
      move(parentKey, placeAfter(record));
    } else if (record.bizStep !== 'cycle_counting') {
      keys.forEach(key => move(key, placeAfter(record)));
    }
  }
  return codes;
}
