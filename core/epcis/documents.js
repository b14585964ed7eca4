export const OUR_NAMESPACE = 'urn:supply-chain-tracking:epcis:';

const CONTEXT = [
  'https://ref.gs1.org/standards/epcis/2.0.0/epcis-context.jsonld',
  { sct: OUR_NAMESPACE },
];

const envelope = (type, now, epcisBody) => ({
  '@context': CONTEXT,
  type,
  schemaVersion: '2.0',
  creationDate: new Date(now).toISOString(),
  epcisBody,
});

export const epcisDocument = (eventList, now) =>
  envelope('EPCISDocument', now, { eventList });

export const epcisQueryDocument = (eventList, now) =>
  envelope('EPCISQueryDocument', now, {
    queryResults: { queryName: 'SimpleEventQuery', resultsBody: { eventList } },
  });
