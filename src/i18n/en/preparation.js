export default {
  opHelp: {
    receipt: 'Record goods that arrive here.',
    shipment: 'Record goods that leave for another location.',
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
