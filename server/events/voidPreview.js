import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { eventIdsWith } from '../deliveries/parts.js';
import { previewVoid } from '../ledger/voidEvent.js';

const MOST_LISTED = 10;

/** What a void would change in all, since one part of a delivery takes the others with it. */
export async function previewWholeVoid(app, tenantId, id) {
  const whole = { codeCount: 0, codes: [], contents: 0 };
  const events = new Map();
  for (const eventId of await eventIdsWith(app, tenantId, id)) {
    await yieldToEventLoop();
    const part = await app.ledger.read(tenantId, scope =>
      previewVoid(scope, eventId),
    );
    whole.codeCount += part.codes.length;
    whole.codes = whole.codes.concat(part.codes).slice(0, MOST_LISTED);
    whole.contents += part.contents;
    part.events.forEach(event =>
      events.set(event.id, events.get(event.id) ?? event),
    );
  }
  return {
    ...whole,
    eventCount: events.size,
    events: Array.from(events.values()).slice(0, MOST_LISTED),
  };
}
