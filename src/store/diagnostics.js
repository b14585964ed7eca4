import {
  MAX_CODES_PER_EVENT,
  MAX_DIAGNOSTICS_BYTES,
} from '../../core/index.js';

const MAX_EVENTS = 2000;

/** The unsent events and then the newest, with their codes as far as those fit. */
async function describeEvents({ events }) {
  const synced = await events.list({
    status: 'synced',
    offset: 0,
    limit: MAX_EVENTS,
  });
  const described = [];
  let room = MAX_CODES_PER_EVENT;
  for (const event of [...(await events.unsent()), ...synced]) {
    if (event.codeCount <= room) {
      room -= event.codeCount;
      event.codes = await events.codes(event.id);
    }
    described.push(event);
  }
  return JSON.stringify(described);
}

/** The database and the log, or the events and the log if the server would refuse that much. */
async function pack(workspace, { packArchive }) {
  const texts = { 'log.txt': workspace.log.text() };
  const whole = await packArchive({
    snapshot: await workspace.snapshot(),
    texts,
  });
  if (whole.size <= MAX_DIAGNOSTICS_BYTES) {
    return whole;
  }
  await whole.discard();
  return packArchive({
    texts: { ...texts, 'events.json': await describeEvents(workspace) },
  });
}

export async function sendDiagnostics(workspace, device) {
  // Packing is slow, so it waits for a server that answers.
  await workspace.api.time();
  const { part, discard } = await pack(workspace, device);
  try {
    await workspace.api.sendDiagnostics(part);
  } finally {
    await discard();
  }
}
