import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  eventually,
  FACTORY,
  item,
  openCompany,
  PIN,
  say,
  WAREHOUSE,
} from '../support/index.js';
import { beAwayFor, setClockAhead } from './clock.js';

test('from an invitation to a revoked phone', async t => {
  const company = await openCompany(t);
  const account = company.account('warehouse1');
  const operator = await company.install();
  const { phone } = operator;

  await t.test('an unknown and a used invitation each say so', async () => {
    await operator.submitEnrolment({ ...account, invitationCode: 'NO-SUCH' });
    await operator.sees(say('error.invitation_invalid'));
    await company.colleague('warehouse2');
    await operator.submitEnrolment(company.account('warehouse2'));
    await operator.sees(say('error.invitation_used'));
  });

  await t.test(
    'a PIN has 4 to 6 digits, and Cancel leaves the phone enrolled',
    async () => {
      await operator.submitEnrolment(account);
      const next = operator.button(say('common.continue'));
      for (const [at, digit] of [...'123456'].entries()) {
        assert.equal(await next.isDisabled(), at < 4);
        await operator.tap(digit);
      }
      await operator.button('7').click({ force: true });
      await phone.page.getByLabel(say('pin.entered', { count: 6 })).waitFor();
      await operator.tap(say('common.cancel'));
      await operator.signIn(account);
      await operator.sees(WAREHOUSE);
    },
  );

  await t.test(
    'Settings shows the device and the version, and changes the language',
    async () => {
      await operator.open('settings');
      const devices = await (await company.adminGet('/devices')).json();
      const { id, appVersion } = devices.find(
        device => device.id !== 'warehouse2',
      );
      await operator.sees(id);
      await operator.sees(appVersion);
      await operator.role('radio', 'Español').click();
      await operator.sees('Enviar diagnóstico');
      await operator.role('radio', 'English').click();
    },
  );

  await t.test(
    'five minutes away lock the app, and its scanner with it',
    async () => {
      await operator.start('receipt', { from: FACTORY });
      await operator.pullTrigger(item('BEFORE'));
      await operator.seesCount(1);
      await beAwayFor(phone, 5 * 60 * 1000);
      await operator.sees(say('pin.enter'));
      await setClockAhead(phone, 0);
      assert.equal(await phone.page.getByTestId('scanner-input').count(), 0);
      assert.equal(await phone.page.locator('video').count(), 0);
      await operator.tryPin(PIN);
      await operator.seesListed([item('BEFORE')]);
    },
  );

  await t.test('Sign out keeps a pending event', async () => {
    await phone.goOffline();
    await operator.finish();
    await operator.confirm();
    await operator.open('settings');
    await operator.tap(say('settings.signOut'));
    await operator.sees(say('settings.signOutPending', { count: 1 }));
    await operator.button(say('settings.signOut')).last().click();
    await operator.sees(say('signIn.title'));
    await phone.goOnline();
    await operator.signIn(account);
    await eventually(async () =>
      assert.deepEqual(await company.events(), [['receipt', 1]]),
    );
  });

  await t.test('a revoked phone goes back to Enrolment by itself', async () => {
    const devices = await (await company.adminGet('/devices')).json();
    const { id } = devices.find(device => device.id !== 'warehouse2');
    await company.adminDelete(`/devices/${id}`);
    await operator.sees(say('error.device_revoked'));
    await operator.sees(say('enrolment.title'));
  });
});
