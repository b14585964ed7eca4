export default {
  scanner: {
    torch: 'Torch',
    enlarge: 'Enlarge the viewfinder',
    shrink: 'Shrink the viewfinder',
    cameraOff: 'Turn the camera off',
    cameraOn: 'Turn the camera on',
    typeCode: 'Type a code',
    denied: 'Camera access is off',
    failed: 'The camera did not start',
    openSettings: 'Open settings',
    aim: 'Aim at a label',
    close: 'Close the scanner',
    hardwareReady: 'Hardware scanner ready',
    typeInstead: 'You can still type codes below.',
    blocked:
      'Manual entry is off too, so scanning is blocked until the camera is allowed. A hardware scanner still works.',
    notHere: 'Scan not taken: go back to scan it',
    notYet: 'Scan not taken: wait a moment and scan it again',
  },
  serialQuestion: {
    title: 'Which serial is printed?',
    text: 'The scanner may have run the serial (21) into a lot or a date. Your answer holds for this product.',
    take: 'Take this serial',
  },
  scannerTest: {
    title: 'Scanner test',
    scan: 'Scan the test barcode with your hardware scanner',
    where: 'Your administrator has it in the console, under Devices.',
    ready: 'This scanner is ready',
    change: 'Change this, then scan again',
    received: 'What arrived',
  },
  scannerFinding: {
    separator: 'The separator arrives',
    letters: 'Letters and signs are right',
    speed: 'Keys come fast enough',
    identifier: 'It names the type of barcode',
    no_identifier: 'It does not name the type of barcode',
    no_separator: 'The separator is lost',
    other_separator: 'The separator arrives as something else',
    caps_lock: 'Capitals and small letters change places',
    layout: 'The keyboard layouts differ',
    slow: 'Keys come so slowly that they count as typing',
    affixes: 'It adds text of its own',
    other_barcode: 'That is not the test barcode',
  },
  scannerRemedy: {
    no_identifier:
      'Optional: set it to send the AIM code ID, which tells short barcodes apart.',
    no_separator:
      'Set the scanner to send ~ in place of GS. Until then a serial can run into its lot.',
    other_separator: 'Set the scanner to send ~ in place of GS.',
    caps_lock: 'Turn off Caps Lock, and the scanner’s case conversion.',
    layout:
      'Set the scanner’s keyboard country to the phone’s physical keyboard layout.',
    slow: 'Set the scanner’s delay between keys to 40 ms or less.',
    affixes: 'Remove its prefix, and any suffix but Enter or Tab.',
    other_barcode: 'Scan the one marked “Scanner test”.',
  },
  startup: {
    afresh: 'Set it aside and start afresh',
    afreshHelp:
      'Stock will load again from the server. Drafts and unsent events stay in the damaged copy: pass it to your administrator with Send diagnostics, in Settings.',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    scanning: 'Scanning',
    sounds: 'Sounds',
    support: 'Support',
    operator: 'Operator',
    version: 'App version',
    deviceId: 'Device ID',
    diagnosticsHelp:
      'Your administrator gets a copy of this phone’s events, stock and log, with no password or PIN.',
    sendDiagnostics: 'Send diagnostics',
    diagnosticsSent: 'Diagnostics sent',
    diagnosticsQueued: 'Diagnostics queued',
    diagnosticsWaiting: 'An upload is waiting for a connection.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutText:
      'You will need a connection and your password to sign in again.',
    signOutPending:
      '{{count, number}} pending events stay on this phone until someone signs in, which needs a connection.',
    signOutPending_one:
      'One pending event stays on this phone until someone signs in, which needs a connection.',
  },
};
