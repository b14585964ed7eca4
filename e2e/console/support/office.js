import { after } from 'node:test';
import { asAdmin } from '../../../server/admin/testing/console.js';
import { startTestServer } from '../../../server/testing/index.js';
import { openConsole } from './console.js';

/**
 * The sample company for one test file: `admin` is signed in to the console, and
 * `colleague` is another administrator's session with no screen.
 */
export async function openOffice() {
  const server = await startTestServer({ pagesDir: process.env.SCT_PAGES_DIR });
  const admin = await openConsole(server.url);
  after(() => admin.close().finally(server.close));
  await admin.signIn(server.demo.admin);
  return { server, admin, colleague: await asAdmin(server) };
}
