import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCATIONS } from '../../server/demo/sample.js';
import { keysInStock } from './support/audit.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';
import { shipLorry } from './support/lorry.js';
import { sized } from './support/size.js';

const PALLETS = 26;
const UNITS = sized(4000, 20000);
const HEAP_MIB = sized(96, 512);

test(
  `${PALLETS} pallets of ${UNITS} units ship by their labels in a ${HEAP_MIB} MiB heap`,
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    const server = await deployment.serve({ heapMiB: HEAP_MIB });
    await shipLorry(deployment, server, { palletCount: PALLETS, units: UNITS });
    const { peakMiB } = await server.stop();
    const atFactory = app => keysInStock(app, LOCATIONS.factory.gln);
    assert.equal((await deployment.inspect(atFactory)).length, 0);
    t.diagnostic(`peak server memory ${peakMiB} MiB`);
  },
);
