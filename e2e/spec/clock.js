/** Sets the phone's clock ahead of the true time. Its timers run on as before. */
export const setClockAhead = (phone, ms) =>
  phone.page.evaluate(ahead => {
    Date.now = () => new Date().getTime() + ahead;
  }, ms);
