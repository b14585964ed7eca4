import { keyFromUri } from '../../core/index.js';
import { badRequest } from '../errors.js';
import { listOf, TEXT, TIME } from '../http/schemas.js';
import { asLink } from './links.js';
import { DOCUMENT_TYPES } from './recordTable.js';

const ACTIONS = ['ADD', 'OBSERVE', 'DELETE'];
const BY_DOCUMENT = /^EQ_bizTransaction_(.+)$/;

/** A term of GS1's vocabulary, from its URN or web address too. */
const bareWord = term =>
  term.replace(
    /^(urn:epcglobal:cbv:\w+:|(https:\/\/ref\.gs1\.org\/cbv\/|cbv:)\w+-)/,
    '',
  );

function action(value) {
  if (!ACTIONS.includes(value)) {
    throw badRequest(`"EQ_action" must be one of: ${ACTIONS.join(', ')}.`);
  }
  return value;
}

/** By parameter, its column and how a value is stored there. */
const EQUALS = {
  eventType: ['type', String],
  EQ_action: ['action', action],
  EQ_bizStep: ['bizStep', bareWord],
  EQ_disposition: ['disposition', bareWord],
  EQ_readPoint: ['readPoint', asLink],
  EQ_bizLocation: ['bizLocation', asLink],
  EQ_eventID: ['id', id => id.toLowerCase().replace(/^urn:uuid:/, '')],
};

const listed = event => event.epcList ?? event.childEPCs;

/** By parameter, the units of an event that it looks at. */
const MATCHES = {
  MATCH_epc: listed,
  MATCH_parentID: event => [event.parentID],
  MATCH_anyEPC: event => [event.parentID, ...listed(event)],
};

const TIMES = {
  GE_eventTime: 'from',
  LT_eventTime: 'before',
  GE_recordTime: 'recordedFrom',
  LT_recordTime: 'recordedBefore',
};

const ANY_OF = {
  ...listOf({ ...TEXT, minLength: 1 }),
  description: 'Values separated by |',
};

const each = (parameters, schema) =>
  Object.fromEntries(Object.keys(parameters).map(name => [name, schema]));

export const FILTER_SCHEMA = {
  properties: {
    ...each(TIMES, TIME),
    ...each({ ...EQUALS, ...MATCHES }, ANY_OF),
    EXISTS_errorDeclaration: { type: 'boolean' },
  },
  patternProperties: { [BY_DOCUMENT.source]: ANY_OF },
};

/** A bound in milliseconds, rounded up, since no event lies between two. */
export function instant(text, name) {
  if (text === undefined) {
    return undefined;
  }
  const time = Date.parse(text);
  if (Number.isNaN(time)) {
    throw badRequest(`"${name}" must be a time such as 2027-01-31T08:00:00Z.`);
  }
  return /\.\d{3}0*[1-9]/.test(text) ? time + 1 : time;
}

function keysIn(values, name) {
  const keys = values.map(keyFromUri);
  if (keys.includes(undefined)) {
    throw badRequest(
      `"${name}" takes whole SGTINs and SSCCs, as URNs or Digital Links, and no patterns.`,
    );
  }
  return new Set(keys);
}

/**
 * A query's parameters as a filter, which has any of the four bounds of time and:
 *
 * equals   `[column, values]` pairs
 * matches  `{ keys, unitsOf }`: one of the keys is among those units of the event
 */
export function filterOf(query) {
  const filter = { equals: [], matches: [] };
  for (const [name, given] of Object.entries(query)) {
    const values = () => given.flatMap(text => text.split('|'));
    if (name in TIMES) {
      filter[TIMES[name]] = instant(given, name);
    } else if (name in EQUALS) {
      const [column, stored] = EQUALS[name];
      filter.equals.push([column, values().map(stored)]);
    } else if (name in MATCHES) {
      filter.matches.push({
        keys: keysIn(values(), name),
        unitsOf: MATCHES[name],
      });
    } else if (BY_DOCUMENT.test(name)) {
      const type = bareWord(BY_DOCUMENT.exec(name)[1]);
      // No record names another kind of document, and none has an empty id.
      filter.equals.push(
        DOCUMENT_TYPES.includes(type) ? [type, values()] : ['id', ['']],
      );
    }
  }
  if (query.EXISTS_errorDeclaration) {
    filter.equals.push(['isDeclaration', [1]]);
  }
  return filter;
}
