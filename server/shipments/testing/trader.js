import assert from 'node:assert/strict';
import { eventsIn } from '../../../core/epcis/testing/conformance.js';
import { checkDigit, keyFromUri } from '../../../core/index.js';
import { addInvitation } from '../../company/invitations.js';
import { eventBody } from '../../ledger/testing/events.js';
import {
  addCompany,
  call,
  enrolOperator,
  postEvent,
  signInAdmin,
  succeeded,
} from '../../testing/index.js';

let drawn = 0;

function newGln() {
  const digits = `9528888${String(++drawn).padStart(5, '0')}`;
  return digits + checkDigit(digits);
}

/** A sample company of its own on a test server, with a factory's and a warehouse's phone. */
export async function addTrader(root, name = `Trader ${++drawn}`) {
  const server = await addCompany(root, name);
  server.demo.admin.company = name;
  const { token } = await signInAdmin(server);

  const ok = (...request) => succeeded(call(server, ...request));
  const admin = (method, path, body, headers) =>
    ok(method, `/admin/api${path}`, { token, body, headers });

  /** Every event that a token reads with some filters, page after page. */
  async function query(epcisToken, filters) {
    const events = [];
    for (let next = `/epcis/events?${new URLSearchParams(filters)}`; next;) {
      const reply = await call(server, 'GET', next, { token: epcisToken });
      assert.equal(reply.status, 200, reply.body.error);
      events.push(...eventsIn(reply.body));
      next = /^<(.+)>/.exec(reply.headers.link)?.[1];
    }
    return events;
  }

  const upload = async (phone, body) =>
    (await succeeded(postEvent(server, phone, body))).id;

  return {
    server,
    token,
    admin,
    upload,
    warehouse: await enrolOperator(server, 0),
    factory: await enrolOperator(server, 2),
    query: filters => query(server.demo.epcisToken, filters),
    /** Takes what `eventBody` does, and gives the event's id. */
    record: (phone, ...event) => upload(phone, eventBody(phone, ...event)),
    void: id => admin('POST', `/events/${id}/void`, { reason: 'A mistake' }),
    file: (id, format = 'json') =>
      admin('GET', `/events/${id}/epcis?format=${format}`),
    summary: id => admin('GET', `/events/${id}/shipment`),

    importFile: (file, filters) =>
      admin(
        'POST',
        `/deliveries/import?${new URLSearchParams(filters)}`,
        file,
        {
          'content-type': `application/${file.epcisBody ? 'json' : 'xml'}`,
        },
      ),

    async addCustomer(details) {
      const partner = { gln: newGln(), name: 'Customer', ...details };
      const { id: partnerId } = await admin('POST', '/partners', partner);
      const issued = await admin('POST', '/epcis/tokens', { name, partnerId });
      return {
        gln: partner.gln,
        token: issued.token,
        query: filters => query(issued.token, filters),
      };
    },

    /** A new warehouse, and a phone there. */
    async addSite(gln) {
      const site = { gln, name: gln, type: 'warehouse' };
      const { code } = await addInvitation(server.app, server.demo.tenantId, {
        userId: this.warehouse.user.id,
        locationId: (await admin('POST', '/locations', site)).id,
      });
      const [operator] = server.demo.operators;
      return ok('POST', '/enrol', {
        body: { ...operator, invitationCode: code, deviceId: gln },
      });
    },
  };
}

/** A trader whose sites are not the sample company's, so that it can buy from one. */
export async function addBuyer(root) {
  const buyer = await addTrader(root);
  for (const { id } of await buyer.admin('GET', '/locations')) {
    await root.app.db
      .updateTable('locations')
      .set({ gln: newGln() })
      .where('id', '=', id)
      .execute();
  }
  return buyer;
}

/** The events that nothing has declared in error, as a file would have them. */
export function standing(events) {
  const untrue = new Set(
    events.map(each => each.errorDeclaration && each.eventID),
  );
  return events
    .filter(event => !untrue.has(event.eventID))
    .map(({ recordTime, ...event }) => event);
}

/** The key of every unit that a file or some events name, in any field. */
export const keysNamedIn = anything =>
  new Set(
    JSON.stringify(anything)
      .match(/(urn:epc:id|https:\/\/id\.gs1\.org)[^"<\\]+/g)
      ?.map(keyFromUri)
      .filter(Boolean),
  );
