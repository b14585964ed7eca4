import { invitationText } from '../../../core/index.js';

export const PIN = '739154';

/** Enrolment, sign-in and the PIN. */
export function access(phone, { say, role, field, tap, sees }) {
  const atHome = () => role('button', say('lookup.title')).waitFor();

  async function fillCredentials({ username, password }) {
    await field(say('signIn.username')).fill(username);
    await phone.page
      .getByLabel(say('signIn.password'), { exact: true })
      .fill(password);
  }

  async function submitPin(pin, button) {
    for (const digit of pin) {
      await tap(digit);
    }
    await tap(say(button));
  }

  async function choosePin() {
    await sees(say('pin.choose'));
    await submitPin(PIN, 'common.continue');
    await sees(say('pin.repeat'));
    await submitPin(PIN, 'pin.save');
    await atHome();
  }

  async function submitEnrolment(account) {
    await field(say('enrolment.code')).fill(account.invitationCode);
    await fillCredentials(account);
    await tap(say('enrolment.submit'));
  }

  async function unlock() {
    await submitPin(PIN, 'pin.unlock');
    await atHome();
  }

  return {
    submitEnrolment,
    unlock,
    tryPin: pin => submitPin(pin, 'pin.unlock'),

    async enrol(account) {
      await submitEnrolment(account);
      await choosePin();
    },

    async enrolByQr(account, server) {
      await tap(say('enrolment.scan'));
      await phone.camera.show(invitationText({ ...account, server }), 'qr');
      await role('button', say('enrolment.scan')).waitFor();
      await phone.camera.clear();
      await fillCredentials(account);
      await tap(say('enrolment.submit'));
      await choosePin();
    },

    async signIn(account) {
      await fillCredentials(account);
      await tap(say('signIn.title'));
      await choosePin();
    },

    /** Kills the app and starts it again, as far as the PIN. */
    async restart() {
      await phone.kill();
      await phone.open();
      await sees(say('pin.enter'));
    },
  };
}
