// One shift through every screen: the real stores, SQLite and server.
import '@testing-library/react-native/dont-cleanup-after-each';
import '../../test/jest/phoneGlobals.js';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import files from 'react-native-fs';
import App from '../../App';
import { invitationText } from '../../core/index.js';
import { sampleSscc, PRODUCTS } from '../../server/demo/sample.js';
import {
  choose,
  enterPin,
  press,
  scanWithHardware,
  sees,
  show,
  type,
} from '../../test/jest/operator.js';
import { setAppState, setNetwork, system } from '../../test/jest/system.js';
import { useSession } from '../store';

const PIN = '2468';
const [SALINE] = PRODUCTS;
const CASE = `00${sampleSscc(3, 1)}`;
const item = serial => `01${SALINE.gtin}21${serial}`;

const pulses = () =>
  NativeModules.RNHapticFeedback.triggerPattern.mock.lastCall[0].length;

let server;
let demo;

jest.setTimeout(120000);
configure({ asyncUtilTimeout: 20000 });

beforeAll(async () => {
  server = fork('test/jest/serverProcess.js', { execArgv: [] });
  [demo] = await once(server, 'message');
  // The stores change on their own, as SQLite and the server answer.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
});

afterAll(async () => {
  await useSession.getState().signOut();
  screen.unmount();
  server.disconnect();
  await once(server, 'exit');
});

function typeCredentials() {
  type('Username', demo.operators[0].username);
  type('Password', demo.operators[0].password);
}

async function choosePin() {
  await sees('Choose a PIN');
  await enterPin(PIN, 'Continue');
  await sees('Repeat the PIN');
  await enterPin(PIN, 'Save PIN');
  await sees('Hello, Warehouse operator 1');
}

test('Enrolment refuses an expired invitation', async () => {
  await sees('Enrol this phone');
  type('Invitation code', demo.expiredInvitationCode);
  type('Server', demo.url);
  typeCredentials();
  await press('Enrol');
  expect(await sees('Invitation expired')).toHaveLength(1);
});

test('Enrolment takes a QR code, and PIN setup leads to Home', async () => {
  const { invitationCode } = demo.operators[0];
  await press('Scan QR code');
  await show(invitationText({ server: demo.url, invitationCode }), 'qr');
  expect(screen.getByDisplayValue(invitationCode)).toBeOnTheScreen();
  await press('Enrol');
  await choosePin();
  await sees('Central warehouse');
  await sees('Up to date');
});

test('the Event list starts empty', async () => {
  await press('Events');
  expect(await sees('No events yet')).toHaveLength(1);
  await press('Go back');
});

test('Preparation numbers a receipt and asks where it is from', async () => {
  setNetwork({ type: 'none', isConnected: false });
  await press('Receipt');
  expect(await screen.findByDisplayValue(/^RCV-\d{8}-0001$/)).toBeOnTheScreen();
  await press('Start scanning');
  await sees('This is required');
  await choose(/^Received from/, /North factory/);
  await press('Start scanning');
});

test('Scan lists what the camera reads, and refuses a wrong check digit', async () => {
  await sees('Nothing scanned yet');
  await show(`${item('A1')}\u001d10LB42`);
  await sees(SALINE.name);
  await sees(/Lot LB42/);
  expect(pulses()).toBe(1);

  await show(CASE.slice(0, -1) + ((Number(CASE.slice(-1)) + 1) % 10));
  await sees(/^Check digit is wrong/);
  expect(pulses()).toBe(3);

  await show(item('A2'));
  await sees('2 / 1,000');
});

test('Scan offers Settings while the camera is denied', async () => {
  const returnWith = async camera => {
    system.camera = camera;
    await act(async () => setAppState('background'));
    await act(async () => setAppState('active'));
  };
  await returnWith('denied');
  await sees('Camera access is off');
  await returnWith('granted');
  await show(item('A3'));
  expect(await sees('3 / 1,000')).toHaveLength(1);
});

test('Review sums the receipt up, and it waits offline', async () => {
  await press('Finish');
  await sees('Totals by product');
  await press('Confirm');
  expect(
    await screen.findByRole('button', { name: 'Pending: 1' }),
  ).toBeOnTheScreen();
});

test('the receipt syncs on reconnecting, and its detail shows its codes', async () => {
  setNetwork({ type: 'wifi', isConnected: true });
  await press('Events');
  await sees('Synced');
  await press(/RCV-/);
  await sees(/North factory/);
  expect(await sees(/Serial A[123]/)).toHaveLength(3);
  await press('Go back');
  await press('Go back');
});

test('Stock groups the codes and finds one by its lot', async () => {
  await press('Stock');
  await sees(SALINE.name);
  expect(await sees(/Serial A[123]/)).toHaveLength(3);
  type('Search stock', 'lb4');
  await waitFor(() => expect(screen.getAllByText(/Serial A/).length).toBe(1));
  await press('Go back');
});

test('Aggregation packs items into a case', async () => {
  await press('Aggregation');
  await press('Start scanning');
  await show(CASE, 'code-128');
  await show(item('A1'));
  await show(item('A2'));
  expect(await sees('3 / 1,000')).toHaveLength(1);
  await press('Finish');
  await press('Confirm');
  await sees('Event saved');
});

test("Disaggregation ticks the case's children, and is kept as a draft", async () => {
  await press('Disaggregation');
  await press('Start scanning');
  await scanWithHardware(CASE);
  await sees('0 of 2');
  await press('Select all', 'checkbox');
  await sees('2 of 2');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  await press('Save draft');
  await sees('Resume: Disaggregation');
});

test('Lookup shows what holds a code', async () => {
  await press('Look up a code');
  await scanWithHardware(item('A1'));
  await sees('Packed in');
  expect(await sees(new RegExp(CASE.slice(2)))).not.toHaveLength(0);
});

test('Code detail lists what a case holds, and refuses a hardware scan', async () => {
  await press(new RegExp(CASE.slice(2)));
  await sees('Holds 2 items');
  expect(await sees(/Serial A[12]/)).toHaveLength(2);
  await scanWithHardware(item('A3'));
  await sees(/^Scan not taken/);
  await press('Go back');
  await press('Go back');
});

test('five minutes in the background ask for the PIN', async () => {
  await act(async () => setAppState('background'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 301000);
  act(() => setAppState('active'));
  clock.mockRestore();
  await sees('Enter your PIN');
  await enterPin('1111', 'Unlock');
  expect(await sees('Wrong PIN: 4 tries left')).toHaveLength(1);
  await enterPin(PIN, 'Unlock');
});

test('Settings shows the device, and uploads diagnostics', async () => {
  await press('Settings');
  await sees(`${Platform.OS}-phone`);
  await press('Send diagnostics');
  await sees('Diagnostics sent');
  expect(readdirSync(files.CachesDirectoryPath)).toEqual([]);
});

test('Sign-in follows a sign-out, and the draft is still there', async () => {
  await press('Sign out');
  await sees('Sign out?');
  await userEvent.press(
    screen.getAllByRole('button', { name: 'Sign out' }).pop(),
  );
  await sees('Use a new invitation');
  typeCredentials();
  await press('Sign in');
  await choosePin();
  expect(await sees('Resume: Disaggregation')).toHaveLength(1);
});
