import {
  checkDigit,
  chunksOf,
  epcUri,
  glnUri,
  sgtinKey,
} from '../../../core/index.js';
import { LOCATIONS, PARTNERS, SUPPLIER_PREFIX } from '../../demo/sample.js';

// Writes suppliers' files. It shares no code with the reader, or with the
// writer of our own shipments' files.

export const SUPPLIER_GLN = PARTNERS.supplier.gln;
export const FORMATS = ['xml-1.2', 'xml-2.0', 'json'];

const checked = digits => digits + checkDigit(digits);

export const supplierGtin = (product = 0) =>
  checked(`0${SUPPLIER_PREFIX}${10000 + product}`);

export const unit = (serial, product) =>
  sgtinKey(supplierGtin(product), String(serial));

export const container = number =>
  `00${checked(`0${SUPPLIER_PREFIX}${String(number).padStart(9, '0')}`)}`;

const objectEvent = (action, bizStep) => (time, keys, more) => ({
  type: 'ObjectEvent',
  action,
  bizStep,
  time,
  keys,
  ...more,
});

const aggregation = (action, bizStep) => (time, parent, keys) => ({
  type: 'AggregationEvent',
  action,
  bizStep,
  time,
  parent,
  keys,
});

/** These take a time and keys. Commissioning also takes `{ lot, expiry }`. */
export const commissioning = objectEvent('ADD', 'commissioning');
export const decommissioning = objectEvent('DELETE', 'decommissioning');
export const voidShipping = objectEvent('OBSERVE', 'void_shipping');
export const packing = aggregation('ADD', 'packing');
export const unpacking = aggregation('DELETE', 'unpacking');

export const shipping = (time, keys, more) =>
  objectEvent('OBSERVE', 'shipping')(time, keys, {
    from: SUPPLIER_GLN,
    to: LOCATIONS.warehouse.gln,
    despatch: 'D1',
    ...more,
  });

function jsonEvent(event, prefixes) {
  const { type, action, bizStep, lot, expiry, from, to } = event;
  const epcs = event.keys.map(key =>
    key.includes(':') && !/^0/.test(key) ? key : epcUri(key, prefixes),
  );
  const documents = Object.entries({ desadv: event.despatch, po: event.order })
    .filter(([, number]) => number)
    .map(([kind, number]) => ({
      type: kind,
      bizTransaction: `urn:epcglobal:cbv:bt:${SUPPLIER_GLN}:${encodeURIComponent(number)}`,
    }));
  return {
    type,
    eventTime: new Date(event.time).toISOString(),
    eventTimeZoneOffset: '+01:00',
    eventID: event.id,
    errorDeclaration: event.inError && {
      declarationTime: new Date(event.time + 1).toISOString(),
    },
    ...(event.parent
      ? { parentID: epcUri(event.parent, prefixes), childEPCs: epcs }
      : { epcList: epcs }),
    action,
    bizStep,
    readPoint: { id: glnUri(SUPPLIER_GLN, prefixes) },
    bizTransactionList: documents.length > 0 ? documents : undefined,
    sourceList: from && [{ type: 'location', source: glnUri(from, prefixes) }],
    destinationList: to && [
      { type: 'location', destination: glnUri(to, prefixes) },
    ],
    ilmd: (lot || expiry) && {
      'cbvmda:lotNumber': lot,
      'cbvmda:itemExpirationDate': expiry,
    },
  };
}

const escaped = text =>
  text.replace(/[&<>"]/g, each => `&#${each.charCodeAt(0)};`);

const leaf = (name, text, attributes = '') =>
  text ? `<${name}${attributes}>${escaped(text)}</${name}>\n` : '';

const branch = (name, ...children) =>
  children.flat().some(Boolean)
    ? `<${name}>\n${children.flat().join('')}</${name}>\n`
    : '';

const typedList = (name, vocabulary, list) =>
  branch(
    `${name}List`,
    (list || []).map(each =>
      leaf(
        name,
        each[name],
        ` type="urn:epcglobal:cbv:${vocabulary}:${each.type}"`,
      ),
    ),
  );

function xmlEvent(event, isOld) {
  const added = (wrapper, ...children) =>
    isOld ? branch(wrapper, children) : children;
  const listName = event.parentID ? 'childEPCs' : 'epcList';
  return branch(
    event.type,
    leaf('eventTime', event.eventTime),
    leaf('eventTimeZoneOffset', event.eventTimeZoneOffset),
    added(
      'baseExtension',
      leaf('eventID', event.eventID),
      branch(
        'errorDeclaration',
        leaf('declarationTime', event.errorDeclaration?.declarationTime),
      ),
    ),
    leaf('parentID', event.parentID),
    branch(
      listName,
      event[listName].map(epc => leaf('epc', epc)),
    ) || `<${listName}/>\n`,
    leaf('action', event.action),
    leaf('bizStep', `urn:epcglobal:cbv:bizstep:${event.bizStep}`),
    branch('readPoint', leaf('id', event.readPoint.id)),
    typedList('bizTransaction', 'btt', event.bizTransactionList),
    added(
      'extension',
      typedList('source', 'sdt', event.sourceList),
      typedList('destination', 'sdt', event.destinationList),
      branch(
        'ilmd',
        Object.entries(event.ilmd || {}).map(entry => leaf(...entry)),
      ),
    ),
  );
}

/** The text of a file, a piece at a time. Without `prefixes` its codes are Digital Links. */
export function* piecesOf(
  events,
  { format = FORMATS[0], prefixes = [SUPPLIER_PREFIX] } = {},
) {
  if (format === 'json') {
    yield `{"@context": ["https://ref.gs1.org/standards/epcis/2.0.0/epcis-context.jsonld"],
"type": "EPCISDocument", "schemaVersion": "2.0", "creationDate": "2030-01-01T00:00:00Z",
"epcisBody": {"eventList": [\n`;
    for (const [at, event] of events.entries()) {
      yield (
        (at > 0 ? ',\n' : '') +
        JSON.stringify(jsonEvent(event, prefixes), null, 1)
      );
    }
    yield ']}}\n';
    return;
  }
  const version = format.slice(-3);
  yield `<?xml version="1.0" encoding="UTF-8"?>
<e:EPCISDocument xmlns:e="urn:epcglobal:epcis:xsd:${version[0]}" xmlns:cbvmda="urn:epcglobal:cbv:mda"
  schemaVersion="${version}" creationDate="2030-01-01T00:00:00Z"><EPCISBody><EventList>\n`;
  for (const event of events) {
    yield xmlEvent(jsonEvent(event, prefixes), version === '1.2');
  }
  yield '</EventList></EPCISBody></e:EPCISDocument>\n';
}

export const fileOf = (events, options) =>
  Array.from(piecesOf(events, options)).join('');

/**
 * The events of a delivery of units in cases of 20, on pallets of 50 cases, with
 * a lot for each pallet. Containers are numbered from `firstContainer`.
 */
export function palletised(units, { time, firstContainer, despatch }) {
  let number = firstContainer;
  const events = [];
  const pallets = chunksOf(units, 1000).map((load, at) => {
    events.push(
      commissioning(time - 3, load, { lot: `L${at}`, expiry: '2039-06-30' }),
    );
    const cases = chunksOf(load, 20).map(keys => {
      events.push(packing(time - 2, container(number), keys));
      return container(number++);
    });
    events.push(packing(time - 1, container(number), cases));
    return container(number++);
  });
  events.push(shipping(time, pallets, { despatch }));
  return { events, pallets, codeCount: units.length + number - firstContainer };
}
