export default {
  opHelp: {
    receipt: 'Record goods that arrive here.',
    shipment: 'Record goods that leave for a customer or another location.',
    aggregation: 'Pack items into a case, or cases on to a pallet.',
    disaggregation: 'Take goods out of a case or off a pallet.',
    return:
      'Record goods that come back here. Goods going back to a supplier are a shipment.',
    destruction:
      'Record goods that are destroyed. They can never be received again.',
    inventory:
      'Count what is here and compare it with stock. Stock does not change.',
  },
  counterpart: {
    sourceGln: 'Received from',
    destGln: 'Shipped to',
    choose: 'Choose a location or partner',
    other: 'Another location, by GLN',
    gln: 'GLN',
    glnHint: '13 digits, as on the delivery note',
    kind: { recent: 'Recent', site: 'Our location', partner: 'Partner' },
  },
  problem: {
    required: 'This is required',
    check_digit: 'Check digit is wrong: check the number',
    not_gln: 'A GLN has exactly 13 digits',
    same_site: 'That is this location: choose another',
    too_long: 'This is too long: shorten it',
    bad_quantity:
      'Each quantity must be a whole number from 1 to {{most, number}}',
  },
  home: {
    greeting: 'Hello, {{name}}',
    resume: 'Resume: {{op}}',
    pending: 'Pending',
    failed: 'Failed',
    notScanning: 'Scan not taken: choose an operation first',
    noOperations: 'No operations are enabled',
    noOperationsHelp: 'Ask your administrator to enable some.',
  },
  delivery: {
    title: 'Deliveries',
    one: 'Delivery',
    heading: 'Deliveries ({{count, number}})',
    find: 'Scan or find',
    expected: 'On its way',
    partly: 'Partly received',
    shipped: 'Shipped',
    outstanding: 'Codes to come',
    order: 'Order',
    aim: 'Scan any label of a delivery',
    chooseInstead: 'Choose the delivery from the list.',
    search: 'Number, order or sender',
    none: 'Nothing is on its way',
    noneHelp: 'For goods that were not announced, choose Receipt on Home.',
    notOfAny: 'This label is in no open delivery: choose Receipt on Home',
    receive: 'Receive this delivery',
    toScan: 'Still to scan: {{count, number}}',
    labelOnly: 'Contents were scanned, but not this label.',
    lines: 'Received against announced',
    complete: 'The delivery is complete',
    closed: 'This delivery is no longer open',
    closedHelp:
      'A colleague has received it, or the administrator has closed it.',
    missing: 'Missing',
    missingCount: '{{count, number}} announced labels are missing',
    missingCount_one: '{{count, number}} announced label is missing',
    missingHelp:
      'You can confirm. The rest stays open, for the next truck or a colleague.',
    unannounced: 'Not announced',
    unannouncedCount:
      '{{count, number}} codes were not announced in this delivery',
    unannouncedCount_one:
      '{{count, number}} code was not announced in this delivery',
    passedOver:
      '{{count, number}} labels were skipped, and come in with their container',
    passedOver_one:
      '{{count, number}} label was skipped, and comes in with its container',
    passedOverHelp:
      'If something did not come, tap “Part of it is missing” on Review.',
    partMissing: 'Part of it is missing',
    whichMissing: 'What did not come?',
    whichMissingHelp:
      'What you tick is disaggregated now, and stays on its way.',
    searchInside: 'Serial or SSCC',
    searchForMore: '{{count, number}} more: type part of a code',
    leaveOutNone: 'Leave out',
    leaveOut: 'Leave out {{count, number}}',
  },
  remainder: {
    question: 'Will the rest be picked later?',
    follows: 'The rest follows',
    close: 'Close the list',
  },
  preparation: {
    showOptional: 'Show optional fields',
    describeReason: 'Describe the reason',
    orderNumber: 'Customer’s order number',
    listStarted: 'Started',
    wholeNumber: 'Type a whole number from 1 to {{most, number}}, digits only',
    start: 'Start scanning',
    notScanning: 'Scan not taken: tap Start scanning first',
    incomplete: 'Correct the field marked in red.',
  },
};
