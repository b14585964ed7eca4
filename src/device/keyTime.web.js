// A browser stamps a change when the page gets to it, and a key when it arrived.
let pressedAt;

const options = { capture: true };
document.addEventListener(
  'keydown',
  key => (pressedAt = key.timeStamp),
  options,
);
document.addEventListener('keyup', () => (pressedAt = undefined), options);

export const keyTimeOf = change => pressedAt ?? change.timeStamp;
