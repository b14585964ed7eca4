import assert from 'node:assert/strict';
import { call, signInAdmin, succeeded } from '../../testing/index.js';

/** Calls to the console's API as the sample company's administrator. */
export async function asAdmin(server) {
  const { token } = await signInAdmin(server);
  const attempt = (method, path, body, fileType = 'text/csv') =>
    call(server, method, `/admin/api${path}`, {
      token,
      body,
      headers: Buffer.isBuffer(body) ? { 'content-type': fileType } : {},
    });
  return {
    attempt,
    ok: (...request) => succeeded(attempt(...request)),
    /** The rows in `field` of each page. `path` has a query already. */
    async everyPage(path, field) {
      const rows = [];
      let next = '';
      do {
        const page = await this.ok('GET', `${path}${next}`);
        rows.push(...page[field]);
        next = page.cursor && `&cursor=${encodeURIComponent(page.cursor)}`;
      } while (next);
      return rows;
    },
    async refused(expected, ...request) {
      const { status, body } = await attempt(...request);
      assert.equal(status, expected, JSON.stringify(body));
      return body;
    },
  };
}
