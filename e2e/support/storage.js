/**
 * Runs in the page. While `window.storageFault` is set, the database's worker
 * gets statements that SQLite refuses, or for 'stalled' none until it is cleared.
 */
function interceptStatements() {
  const { postMessage } = Worker.prototype;
  const BROKEN = { query: 'broken', batch: [['broken']] };
  const FAILS = { unwritable: ['batch'], unreadable: ['query'] };

  Worker.prototype.postMessage = function send(message, ...rest) {
    const [method] = message.path ?? [];
    const fault = window.storageFault;
    if (fault === 'stalled' && method in BROKEN) {
      setTimeout(() => this.postMessage(message, ...rest), 50);
      return;
    }
    if (FAILS[fault]?.includes(method)) {
      message.argumentList[0].value = BROKEN[method];
    }
    postMessage.call(this, message, ...rest);
  };
}

export async function attachStorage(context, currentPage) {
  await context.addInitScript(interceptStatements);
  const set = fault =>
    currentPage().evaluate(value => (window.storageFault = value), fault);
  return {
    /** 'unwritable', 'unreadable' or 'stalled', until `mend`. */
    fail: set,
    mend: () => set(undefined),
  };
}
