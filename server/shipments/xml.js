import XmlBuilder from 'fast-xml-builder';
import { OUR_NAMESPACE } from '../../core/epcis/documents.js';

const NAMESPACES = {
  '@xmlns:epcis': 'urn:epcglobal:epcis:xsd:1',
  '@xmlns:sbdh':
    'http://www.unece.org/cefact/namespaces/StandardBusinessDocumentHeader',
  '@xmlns:cbvmda': 'urn:epcglobal:cbv:mda',
  '@xmlns:sct': OUR_NAMESPACE,
};

// XML 1.0 cannot carry these, even escaped.
const NOT_XML = /[^\t\n\r -\ufffd]/g;

const builder = new XmlBuilder({
  format: true,
  indentBy: '',
  ignoreAttributes: false,
  attributeNamePrefix: '@',
});

/** EPCIS 1.2 spells out the terms that 2.0 gives as bare words. */
const term = (vocabulary, word) => `urn:epcglobal:cbv:${vocabulary}:${word}`;

const typedList = (list, name, vocabulary) =>
  list && {
    [name]: list.map(entry => ({
      '@type': term(vocabulary, entry.type),
      '#text': entry[name],
    })),
  };

const epcs = epc => epc && { epc };

/** The schema fixes the order of these. */
const eventElement = event => ({
  eventTime: event.eventTime,
  eventTimeZoneOffset: event.eventTimeZoneOffset,
  baseExtension: { eventID: event.eventID },
  epcList: epcs(event.epcList),
  parentID: event.parentID,
  childEPCs: epcs(event.childEPCs),
  action: event.action,
  bizStep: term('bizstep', event.bizStep),
  disposition: term('disp', event.disposition),
  readPoint: event.readPoint,
  bizLocation: event.bizLocation,
  bizTransactionList: typedList(
    event.bizTransactionList,
    'bizTransaction',
    'btt',
  ),
  extension: (event.sourceList ?? event.ilmd) && {
    sourceList: typedList(event.sourceList, 'source', 'sdt'),
    destinationList: typedList(event.destinationList, 'destination', 'sdt'),
    ilmd: event.ilmd,
  },
  ...Object.fromEntries(
    Object.entries(event).filter(([name]) => name.startsWith('sct:')),
  ),
});

const party = id => ({
  'sbdh:Identifier': { '@Authority': 'GS1', '#text': id },
});

const vocabularyElement = ({ id, attributes }) => ({
  '@id': id,
  attribute: attributes.map(each => ({
    '@id': each.id,
    '#text': each.attribute,
  })),
});

const headerElement = document => ({
  'sbdh:StandardBusinessDocumentHeader': {
    'sbdh:HeaderVersion': '1.0',
    'sbdh:Sender': party(document.sender),
    'sbdh:Receiver': party(document.receiver),
    'sbdh:DocumentIdentification': {
      'sbdh:Standard': 'EPCglobal',
      'sbdh:TypeVersion': '1.0',
      'sbdh:InstanceIdentifier': document.instanceIdentifier,
      'sbdh:Type': 'Events',
      'sbdh:CreationDateAndTime': document.creationDate,
    },
  },
  extension: {
    EPCISMasterData: {
      VocabularyList: {
        Vocabulary: document.epcisHeader.epcisMasterData.vocabularyList.map(
          ({ type, vocabularyElementList }) => ({
            '@type': type,
            VocabularyElementList: {
              VocabularyElement: vocabularyElementList.map(vocabularyElement),
            },
          }),
        ),
      },
    },
  },
});

const build = elements => builder.build(elements).replace(NOT_XML, '\ufffd');

/** Writes a 2.0 document, and the kinds of event that a shipment has, as EPCIS 1.2. */
export const XML_FORMAT = {
  type: 'application/xml; charset=utf-8',
  separator: '',
  event: event => build({ [event.type]: eventElement(event) }),
  around: document =>
    build({
      '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
      'epcis:EPCISDocument': {
        ...NAMESPACES,
        '@schemaVersion': '1.2',
        '@creationDate': document.creationDate,
        EPCISHeader: headerElement(document),
        EPCISBody: { EventList: '' },
      },
    }).split(/(?=<\/EventList>)/),
};
