import { isRejection } from '../api/client.js';
import { eventBody } from '../api/wire.js';

const LARGE_EVENT = 1000;

/** Sends one pending event and stores the answer. It throws if there is none yet. */
export async function sendEvent(workspace, event, prefixes) {
  const { api, clock, events, ledger, device, log } = workspace;
  // Building a large upload holds up the scanner, so it waits for a server that answers.
  if (event.codeCount > LARGE_EVENT) {
    await api.time();
  }
  const codes = await events.codes(event.id);
  const report = await events.report(event);
  let reply;
  let fields;
  try {
    reply = await api.sendEvent(
      eventBody({ event, codes, report, device, prefixes }),
      await events.lastSyncedId(),
    );
    fields = { status: 'synced', version: reply.version, flags: reply.flags };
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    reply = error.details;
    fields = {
      status: 'failed',
      error: error.message,
      errorCode: error.code,
      errorKeys: reply.keys ?? [],
    };
  }
  const eventTime = Date.parse(reply.eventTime) || event.eventTime;
  const destroyed = reply.destroyed ?? [];
  await ledger.storeAnswer(event, { fields, eventTime, destroyed });
  if (eventTime !== event.eventTime) {
    await clock.reload();
  }
  log.write(`event ${event.id} ${fields.status} ${fields.error ?? ''}`);
}
