const MAX_LINES = 500;
const MAX_LINE_LENGTH = 300;

/** A tenant's bounded log, for diagnostics. Callers pass no secrets. */
export async function openLog({ storage, now }, tenantId) {
  const name = `log:${tenantId}`;
  let lines = (await storage.getItem(name))?.split('\n') ?? [];
  let previous;
  const log = {
    write(message) {
      // A day offline would otherwise fill the log with one line.
      if (message === previous) {
        return;
      }
      previous = message;
      const line = `${new Date(now()).toISOString()} ${message}`;
      lines = [
        ...lines.slice(1 - MAX_LINES),
        line.replace(/\s+/g, ' ').slice(0, MAX_LINE_LENGTH),
      ];
      // On a full disk the line still reaches diagnostics from memory.
      storage.setItem(name, lines.join('\n')).catch(() => {});
    },
    /** A rejection handler for background work, which has no screen to tell. */
    failureOf: work => error =>
      log.write(`${work}: ${error.code} ${error.message}`),
    text: () => lines.join('\n'),
  };
  return log;
}
