/** Sets the phone's clock ahead of the true time. Its timers run on as before. */
export const setClockAhead = (phone, ms) =>
  phone.page.evaluate(ahead => {
    Date.now = () => new Date().getTime() + ahead;
  }, ms);

const become = (phone, state) =>
  phone.page.evaluate(value => {
    const { document } = globalThis;
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** The app is in the background while the phone's clock gains so much. */
export async function beAwayFor(phone, ms) {
  await become(phone, 'hidden');
  await setClockAhead(phone, ms);
  await become(phone, 'visible');
}
