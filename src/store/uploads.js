import { eventBody } from '../api/wire.js';

const LARGE_EVENT = 1000;

// Only these, from our own server, say that trying again cannot help.
export const isRejection = error => [400, 413, 422].includes(error.status);

/** The server's time for an event replaces the phone's. */
function timeFrom({ eventTime }) {
  const time = Date.parse(eventTime);
  return time ? { eventTime: time, listedAt: time } : {};
}

/** Sends one pending event and stores the outcome. It throws if there is none yet. */
export async function sendEvent(workspace, event, prefixes) {
  const { api, events, device, log } = workspace;
  // Building a large upload holds up the scanner, so it waits for a server that answers.
  if (event.codeCount > LARGE_EVENT) {
    await api.config();
  }
  const codes = await events.codes(event.id);
  const report = await events.report(event);
  let fields;
  try {
    const reply = await api.sendEvent(
      eventBody({ event, codes, report, device, prefixes }),
      await events.lastSyncedId(),
    );
    const { version, flags } = reply;
    fields = { status: 'synced', version, flags, ...timeFrom(reply) };
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    fields = {
      status: 'failed',
      error: error.message,
      errorCode: error.code,
      errorKeys: error.details.keys ?? [],
      ...timeFrom(error.details),
    };
  }
  await events.change(event.id, { fields });
  log.write(`event ${event.id} ${fields.status} ${fields.error ?? ''}`);
}

export async function sendDiagnostics(workspace, { packArchive }) {
  const { part, discard } = await packArchive({
    snapshot: await workspace.snapshot(),
    logs: workspace.log.text(),
  });
  try {
    await workspace.api.sendDiagnostics(part);
  } finally {
    await discard();
  }
}
