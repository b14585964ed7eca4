import { randomUUID } from 'node:crypto';
import { keyFromUri } from '../../../core/index.js';
import { asAdmin } from '../../admin/testing/console.js';
import { eventBody } from '../../ledger/testing/events.js';
import {
  addCompany,
  call,
  enrolOperator,
  postEvent,
  signInAdmin,
  succeeded,
} from '../../testing/index.js';
import { fileOf, SUPPLIER_GLN } from './files.js';

/** A fresh sample company on a server, with its office and its warehouse's phone. */
export async function openDock(shared) {
  const company = randomUUID();
  const server = await addCompany(shared, company);
  server.demo.admin.company = company;
  const admin = await asAdmin(server);
  const phone = await enrolOperator(server, 0);
  const { token: adminToken } = await signInAdmin(server);

  const post = (path, token, content) =>
    call(server, 'POST', path, {
      token,
      body: Array.isArray(content) ? fileOf(content) : content,
      headers: { 'content-type': 'application/xml' },
    });

  const upload = (content, destGln = '') =>
    post(
      `/admin/api/deliveries/import?destGln=${destGln}`,
      adminToken,
      content,
    );

  const get = (path, session = phone) =>
    succeeded(call(server, 'GET', path, { token: session.accessToken }));

  return {
    server,
    admin,
    upload,
    capture: (token, content) => post('/epcis/capture', token, content),

    /** Imports a file, or a list of events, and gives its first delivery. */
    announce: async (...file) =>
      (await succeeded(upload(...file))).deliveries[0],

    /** A token of the partner with a GLN, which is added if need be. */
    async tokenOf(gln) {
      const partner =
        (await admin.ok('GET', '/partners')).find(each => each.gln === gln) ??
        (await admin.ok('POST', '/partners', { gln, name: `Partner ${gln}` }));
      const scope = { name: gln, partnerId: partner.id };
      return (await admin.ok('POST', '/epcis/tokens', scope)).token;
    },

    /** An event of the warehouse's phone, or of `by`, with the supplier as its counterpart. */
    scan: (op, keys, { by = phone, ...options } = {}) =>
      succeeded(
        postEvent(
          server,
          by,
          eventBody(by, op, keys, { to: SUPPLIER_GLN, ...options }),
        ),
      ),

    open: session => get('/deliveries', session),

    /** What a new phone would pull, as "state parentKey lot expiry" by key. */
    async stock(session) {
      const stock = {};
      for (let page = { more: true, cursor: '' }; page.more;) {
        page = await get(`/stock?cursor=${page.cursor}`, session);
        for (const {
          code,
          removed,
          inbound,
          state,
          parentCode,
          lot,
          expiry,
        } of page.entries) {
          if (!removed) {
            stock[keyFromUri(code)] = [
              inbound ? 'inbound' : state,
              keyFromUri(parentCode),
              lot,
              expiry,
            ]
              .filter(Boolean)
              .join(' ');
          }
        }
      }
      return stock;
    },
  };
}
