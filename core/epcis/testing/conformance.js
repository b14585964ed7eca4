import assert from 'node:assert/strict';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { readReference } from '../../gs1/testing/reference.js';

const URN_TEXT = "(?:[\\w!'()*+,.:;=-]|%(?:2[256F]|3[CEF])){1,20}";
const LINK_TEXT = '(?:[\\w.-]|%(?:2[125-9ABCF]|3[A-F])){1,20}';
const LINK = 'https://id\\.gs1\\.org';

/** Two parts of a URN with `digits` between them, the first a company prefix. */
const parts = digits =>
  `(?:${[6, 7, 8, 9, 10, 11, 12]
    .map(length => `\\d{${length}}\\.\\d{${digits - length}}`)
    .join('|')})`;

const anyOf = (...forms) => new RegExp(`^(?:${forms.join('|')})$`);

const UNIT = anyOf(
  `urn:epc:id:sgtin:${parts(13)}\\.${URN_TEXT}`,
  `urn:epc:id:sscc:${parts(17)}`,
  `${LINK}/01/\\d{14}/21/${LINK_TEXT}`,
  `${LINK}/00/\\d{18}`,
);
const PLACE = anyOf(`urn:epc:id:sgln:${parts(12)}\\.0`, `${LINK}/414/\\d{13}`);
const EVENT_ID = /^urn:uuid:[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const eventsIn = ({ epcisBody }) =>
  epcisBody.eventList ?? epcisBody.queryResults.resultsBody.eventList;

function assertSoundEvent(event, context) {
  const isAggregation = event.type === 'AggregationEvent';
  const listed = isAggregation ? event.childEPCs : event.epcList;
  const units = isAggregation ? [event.parentID, ...listed] : listed;
  units.forEach(unit => assert.match(unit, UNIT));
  assert.equal(new Set(units).size, units.length, 'a unit is listed twice');
  assert.ok(
    listed.length > 0 || (isAggregation && event.action === 'DELETE'),
    'nothing is listed',
  );
  [
    event.readPoint.id,
    ...(event.bizLocation ? [event.bizLocation.id] : []),
    ...(event.sourceList ?? []).map(({ source }) => source),
    ...(event.destinationList ?? []).map(({ destination }) => destination),
  ].forEach(place => assert.match(place, PLACE));
  assert.match(event.eventID, EVENT_ID);
  assert.equal(event.ilmd, undefined);
  for (const name of Object.keys(event).filter(key => key.includes(':'))) {
    assert.ok(name.split(':')[0] in context, `${name} has no namespace`);
  }
}

/** What EPCIS asks for and GS1's JSON Schema lets through. */
export function assertSound(document) {
  const events = eventsIn(document);
  events.forEach(event => assertSoundEvent(event, document['@context'][1]));
  const ids = new Set(events.map(event => event.eventID));
  assert.equal(ids.size, events.length, 'an eventID is used twice');
}

let fitsSchema;

export function assertFitsSchema(document) {
  fitsSchema ??= addFormats(new Ajv()).compile(
    JSON.parse(readReference('epcis/EPCIS-JSON-Schema.json')),
  );
  assert.ok(fitsSchema(document), JSON.stringify(fitsSchema.errors));
}
