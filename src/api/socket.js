import { backoffMs } from './backoff.js';

const PING_MS = 25000;

// The server's close code for a revoked device or an ended session.
const ACCESS_ENDED = 4401;

function typeOf(text) {
  try {
    return JSON.parse(text).type;
  } catch {
    return undefined;
  }
}

/**
 * Keeps a socket to the server open. A phone's socket can die with no close event,
 * so one that stays silent from one ping to the next is replaced.
 */
export function keepSocket({
  server,
  accessToken,
  device,
  onOpen,
  onMessage,
  onAccessEnded,
}) {
  let failures = 0;
  let cancelTimer;
  let socket;
  let attempt = 0;

  function drop() {
    attempt += 1;
    cancelTimer?.();
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function retry() {
    drop();
    cancelTimer = device.after(backoffMs(failures++), connect);
  }

  function open(token) {
    let heard = false;
    const check = () => {
      if (!heard) {
        retry();
        return;
      }
      heard = false;
      socket.send('{"type":"ping"}');
      cancelTimer = device.after(PING_MS, check);
    };
    socket = device.openSocket(
      `${server.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`,
    );
    socket.onopen = () => {
      heard = true;
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      heard = true;
      failures = 0;
      onMessage(typeOf(data));
    };
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      retry();
      if (code === ACCESS_ENDED) {
        onAccessEnded();
      }
    };
    cancelTimer = device.after(PING_MS, check);
  }

  function connect() {
    drop();
    const thisAttempt = attempt;
    accessToken()
      .then(token => thisAttempt === attempt && open(token))
      .catch(() => thisAttempt === attempt && retry());
  }

  connect();
  return {
    reconnect() {
      failures = 0;
      connect();
    },
    close: drop,
  };
}
