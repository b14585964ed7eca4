import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closingAfter } from '../support/closing.js';
import { item, openPhone, operatorOf, say } from '../support/index.js';
import { startCompany } from './support/company.js';
import { openConsole } from './support/console.js';

const ACCOUNT = { username: 'dock1', password: 'first shift' };
const GTIN = '09521141002018';

/** The operator of `phone`, with `picture` in front of the camera in place of any label. */
function facing(phone, picture) {
  const show = () =>
    phone.page.evaluate(png => window.holdUpSymbols([[png]]), [...picture]);
  return operatorOf({ ...phone, camera: { ...phone.camera, show } });
}

async function setUp(admin) {
  await admin.open('Locations');
  await admin.act('Add location', {
    Name: 'Harbour store',
    GLN: '9521141000021',
  });
  await admin.act('Add location', {
    Name: 'Mill',
    GLN: '9521141000014',
    Type: { label: 'Factory' },
  });
  await admin.open('Settings');
  await admin.submit({ 'GS1 company prefixes': '9521141' }, admin.page);
  await admin.sees('Saved.');
  await admin.open('Products');
  await admin.act('Add product', { Name: 'Bandage', GTIN });
  await admin.open('Users');
  await admin.act('Add user', {
    Name: 'Dock operator',
    Username: ACCOUNT.username,
    Password: ACCOUNT.password,
  });
  await admin.open('Invitations');
  await admin.act('Invite', { Location: { label: 'Harbour store' } });
}

test('a new company goes from `sct tenant add` to its first EPCIS document', async t => {
  const closedAfter = closingAfter(t);
  const server = closedAfter(await startCompany('Harbour Supplies'));
  const admin = closedAfter(await openConsole(server.url));
  await admin.signIn(server.admin);
  await setUp(admin);

  const phone = closedAfter(await openPhone(server.url));
  const qrCode = await admin.page
    .getByAltText('Invitation QR code')
    .screenshot();
  await facing(phone, qrCode).enrolByQr(ACCOUNT);
  await admin.open('Devices');
  await admin.row('Harbour store').getByText('Active').waitFor();

  const operator = operatorOf(phone);
  await operator.start('shipment', { to: 'Mill' });
  await operator.manualField().waitFor();
  await operator.goHome();

  await admin.open('Settings');
  await admin.submit(
    { 'Allow manual entry': false, Destruction: false },
    admin.page,
  );
  // Nobody touches the phone, so only the server's message can remove the tile.
  await operator.button(say('op.destruction')).waitFor({ state: 'detached' });

  await operator.start('receipt', { from: 'Mill' });
  await operator.scan(item('A1', GTIN), item('A2', GTIN));
  assert.equal(await operator.manualField().count(), 0);
  await operator.finish();
  await operator.confirm();
  await operator.seesSynced();

  await admin.open('Stock');
  await admin.row('(21)A2').getByText('Bandage').waitFor();
  await admin.open('EPCIS');
  const { type, epcisBody } = JSON.parse(await admin.download());
  assert.equal(type, 'EPCISDocument');
  assert.deepEqual(
    epcisBody.eventList.map(({ bizStep, readPoint, epcList }) => ({
      bizStep,
      readPoint,
      epcList,
    })),
    [
      {
        bizStep: 'receiving',
        readPoint: { id: 'urn:epc:id:sgln:9521141.00002.0' },
        epcList: [
          'urn:epc:id:sgtin:9521141.000201.A1',
          'urn:epc:id:sgtin:9521141.000201.A2',
        ],
      },
    ],
  );
});
