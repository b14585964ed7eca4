import { createCrew } from './crew.js';
import { createDeployment } from './deployment.js';
import { startProxy } from './proxy.js';
import { sized } from './size.js';

/** A server process, a proxy before it, and a crew with no phones yet. */
export async function openDock(t, store) {
  const deployment = await createDeployment(t, store);
  const server = await deployment.serve();
  const proxy = await startProxy(t, server.url);
  return { deployment, server, proxy, crew: createCrew(t, deployment) };
}

/** Ends a test whose queue never drains. */
export const BOUNDED = { timeout: sized(3, 20) * 60 * 1000 };
