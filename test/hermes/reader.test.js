import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { elementStringOf, labels } from '../../core/gs1/testing/labels.js';
import {
  referenceMissing,
  referenceScans,
} from '../../core/gs1/testing/reference.js';
import { main } from './outcomes.js';
import { hermesMissing, runOnHermes } from './run.js';

const OUTCOMES = fileURLToPath(new URL('outcomes.js', import.meta.url));

test(
  'Hermes reads every form as Node does',
  { skip: hermesMissing },
  async () => {
    const drawn = fc
      .sample(labels, { numRuns: 200, seed: 1 })
      .map(ais => ({ scan: elementStringOf(ais) }));
    const scans = [
      ...drawn,
      ...main(drawn).flatMap(({ names }) =>
        names.map(scan => ({ scan, source: 'typed' })),
      ),
      { scan: '04252614', format: 'upc-e' },
      { scan: '(8013)1987654Ad4X4bL5ttr2310c2K(8007)GB82WEST12345698765432' },
      { scan: '010952123400001321R4T8W2X6P11729063010LB42' },
      { scan: 'àà"ç(é&é"\'àààààààééç', source: 'scanner' },
      { scan: '010952123400001321Л7Й2', source: 'scanner' },
      { scan: null },
    ];
    assert.deepEqual(
      await runOnHermes(OUTCOMES, scans),
      JSON.parse(JSON.stringify(main(scans))),
    );
  },
);

test(
  'Hermes judges every reference scan right',
  { skip: hermesMissing || referenceMissing },
  async () => {
    const scans = referenceScans();
    const readings = await runOnHermes(OUTCOMES, scans);
    assert.deepEqual(
      readings.map(({ ais, reason }, at) => ({
        scan: scans[at].scan,
        outcome: ais ?? reason,
      })),
      scans,
    );
  },
);
