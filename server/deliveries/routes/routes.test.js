import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { LOCATIONS, PARTNERS } from '../../demo/sample.js';
import { assertRefused, call, startTestServer } from '../../testing/index.js';
import { MAX_FILE_BYTES } from '../file/limits.js';
import { openDock } from '../testing/dock.js';
import {
  commissioning,
  container,
  fileOf,
  FORMATS,
  packing,
  shipping,
  SUPPLIER_GLN,
  unit,
} from '../testing/files.js';

const T = Date.UTC(2026, 0, 1);
const OTHER = PARTNERS.customer.gln;
const shipped = more => [shipping(T, [unit('A')], more)];

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

function assertProblem({ status, headers, body }, expected, exception) {
  assert.deepEqual(
    [status, body.type],
    [expected, `epcisException:${exception}`],
  );
  assert.match(headers['content-type'], /^application\/problem\+json/);
}

test('a partner announces only from itself, and a company token not at all', async () => {
  const dock = await openDock(server);
  const token = await dock.tokenOf(OTHER);
  for (const [bearer, events] of [
    [token, shipped()],
    [token, shipped({ to: undefined })],
    [token, [...shipped({ from: OTHER }), shipping(T, [unit('B')])]],
    [dock.server.demo.epcisToken, shipped()],
  ]) {
    assertProblem(await dock.capture(bearer, events), 403, 'SecurityException');
  }
  assertProblem(
    await dock.capture('wrong', shipped()),
    401,
    'SecurityException',
  );
  assert.deepEqual(await dock.stock(), {});
  assert.deepEqual(await dock.admin.ok('GET', '/delivery-files'), {
    files: [],
  });
});

test("a partner reads its own jobs, page by page, and nobody else's", async () => {
  const dock = await openDock(server);
  const token = await dock.tokenOf(SUPPLIER_GLN);
  await dock.scan('receipt', [unit('A')], { at: T - 1000, to: OTHER });
  let location;
  for (const despatch of ['D1', 'D2', 'D3']) {
    ({ location } = (await dock.capture(token, shipped({ despatch }))).headers);
  }
  const first = await call(server, 'GET', '/epcis/capture?perPage=2', {
    token,
  });
  const next = await call(server, 'GET', /<(.*)>/.exec(first.headers.link)[1], {
    token,
  });
  const jobs = [...first.body, ...next.body];
  assert.deepEqual(
    jobs.map(job => job.deliveries[0].docNumber),
    ['D3', 'D2', 'D1'],
  );
  assert.equal(next.headers.link, undefined);
  // Which of its codes the company holds is not the partner's to know.
  assert.doesNotMatch(JSON.stringify(jobs), /skipped|alreadyReceived/);

  const strangers = [
    await dock.tokenOf(OTHER),
    await (await openDock(server)).tokenOf(SUPPLIER_GLN),
  ];
  for (const stranger of strangers) {
    const get = path => call(server, 'GET', path, { token: stranger });
    assertProblem(await get(location), 404, 'NoSuchResourceException');
    assert.deepEqual((await get('/epcis/capture')).body, []);
  }
});

test("capture states its limits, and refuses in GS1's terms", async () => {
  const dock = await openDock(server);
  const token = await dock.tokenOf(SUPPLIER_GLN);
  const options = await call(server, 'OPTIONS', '/epcis/capture', { token });
  assert.deepEqual(
    [
      options.status,
      Number(options.headers['gs1-epcis-capture-file-size-limit']),
    ],
    [204, MAX_FILE_BYTES],
  );
  const post = headers =>
    call(server, 'POST', '/epcis/capture', { token, body: '<', headers });
  assertProblem(
    await post({ 'content-type': 'text/csv' }),
    415,
    'UnsupportedMediaTypeException',
  );
  assertProblem(
    await post({
      'content-type': 'text/xml',
      'content-length': MAX_FILE_BYTES + 1,
    }),
    413,
    'CaptureLimitExceededException',
  );
  assertProblem(
    await dock.capture(token, `{"a":${'['.repeat(99)}`),
    413,
    'CaptureLimitExceededException',
  );
  const broken = await dock.capture(
    token,
    fileOf(shipped()).replace('</action>', ''),
  );
  assertProblem(broken, 400, 'ValidationException');
  assert.match(broken.body.detail, /^Line \d+: /);
});

test('only shipments to our sites are taken, and the rest are named', async () => {
  const dock = await openDock(server);
  const events = [
    shipping(T, [unit('A')], { to: OTHER, despatch: 'LEG' }),
    shipping(T + 1, [unit('A')]),
    shipping(T + 1, [unit('B')], { to: OTHER, despatch: 'THEIRS' }),
  ];
  assertRefused(await dock.upload(events, OTHER), 422, 'invalid');
  assertRefused(
    await dock.upload(shipped({ from: LOCATIONS.factory.gln })),
    422,
    'invalid_file',
  );
  const { ignored } = (await dock.upload(events)).body;
  assert.deepEqual(
    ignored.map(({ reason, examples }) => [reason, examples[0].text]),
    [
      ['earlier_leg', 'LEG'],
      ['other_destination', 'THEIRS'],
    ],
  );
  assert.deepEqual(await dock.stock(), { [unit('A')]: 'inbound' });
});

test('a file is kept byte for byte, and one that waits can be discarded', async () => {
  const { admin, capture, tokenOf, upload } = await openDock(server);
  const comment = () => `<!-- é ${randomBytes(400000).toString('hex')} --><x/>`;
  const text = fileOf(shipped()).replace(
    '<EventList>',
    `$&${[1, 2, 3, 4].map(comment).join('')}`,
  );
  const path = `/delivery-files/${(await upload(text)).body.id}`;
  assert.ok((await admin.ok('GET', `${path}/content`)) === text);
  await admin.refused(409, 'DELETE', path);

  await capture(await tokenOf(SUPPLIER_GLN), shipped({ to: OTHER }));
  const waiting = async () =>
    (await admin.ok('GET', '/delivery-files?waiting=true')).files;
  const [{ id, problem }] = await waiting();
  assert.match(problem, new RegExp(OTHER));
  await admin.ok('DELETE', `/delivery-files/${id}`);
  assert.deepEqual(await waiting(), []);
});

const SPLICES = [
  '',
  '<',
  '>',
  '&',
  '"',
  '{',
  ']',
  ',',
  '\0',
  '\\u0000',
  '\\ud800',
  '%00',
  '9',
  '.',
  '-',
  'null',
  '{}',
  '[]',
  '<epc/>',
  '<id><id/></id>',
  'é',
];

const damage = fc.oneof(
  {
    weight: 1,
    arbitrary: fc
      .nat()
      .map(at => text => text.slice(0, at % (text.length + 1))),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...SPLICES)).map(
      ([at, length, splice]) =>
        text =>
          text.slice(0, at % text.length) +
          splice +
          text.slice((at % text.length) + length),
    ),
  },
  // Whole values and lines, which more often leave a file that parses.
  {
    weight: 4,
    arbitrary: fc
      .tuple(fc.nat(60), fc.constantFrom(...SPLICES))
      .map(([at, splice]) => text => {
        let seen = 0;
        return text.replace(/(?<=>)[^<\n]+|(?<= ")[^"\n]+(?=",?\n)/g, value =>
          seen++ === at ? splice : value,
        );
      }),
  },
  {
    weight: 4,
    arbitrary: fc
      .tuple(fc.nat(), fc.nat(), fc.nat(1))
      .map(([to, from, replaced]) => text => {
        const lines = text.split('\n');
        return lines
          .toSpliced(to % lines.length, replaced, lines[from % lines.length])
          .join('\n');
      }),
  },
);

test('a cut or damaged file is imported whole, or refused with nothing changed', async () => {
  const dock = await openDock(server);
  const { tenantId } = dock.server.demo;
  const sizes = () =>
    Promise.all(
      ['events', 'stock', 'deliveryFiles', 'deliveryParts'].map(table =>
        server.app.db
          .selectFrom(table)
          .select(eb => eb.fn.countAll().as('count'))
          .where('tenantId', '=', tenantId)
          .executeTakeFirst(),
      ),
    );
  const outcomes = { 200: 0, 422: 0 };
  let run = 0;
  async function importDamaged(format, damages) {
    run += 1;
    const [box, pallet] = [container(2 * run), container(2 * run + 1)];
    const units = [unit(`A${run}`), unit(`B${run}`)];
    const events = [
      commissioning(T, units, { lot: 'L1', expiry: '2039-06-30' }),
      packing(T + 1, box, units),
      packing(T + 2, pallet, [box]),
      shipping(T + 3, [pallet], { despatch: `D${run}`, order: 'PO1' }),
    ];
    const sizesBefore = await sizes();
    const { status, body } = await dock.upload(
      damages.reduce((text, apply) => apply(text), fileOf(events, { format })),
    );
    assert.ok(status in outcomes, body.error);
    outcomes[status] += 1;
    if (status === 422) {
      assert.deepEqual(await sizes(), sizesBefore);
    }
    for (const { id, codeCount, skipped } of body.deliveries ?? []) {
      const { outstanding } = await dock.admin.ok('GET', `/deliveries/${id}`);
      assert.ok(outstanding >= codeCount - skipped.count);
    }
  }
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FORMATS),
      fc.array(fc.noBias(damage), { minLength: 1, maxLength: 3 }),
      importDamaged,
    ),
    { seed: 13, numRuns: Number(process.env.DAMAGED_FILES ?? 300) },
  );
  assert.ok(outcomes[200] > 30 && outcomes[422] > 30, JSON.stringify(outcomes));
});
