export default {
  scanner: {
    torch: 'Torch',
    typeCode: 'Type a code',
    denied: 'Camera access is off',
    failed: 'The camera did not start',
    openSettings: 'Open settings',
    aim: 'Aim at a label',
    close: 'Close the scanner',
    useHardware: 'Use a hardware scanner',
    useCamera: 'Use the camera',
    hardwareReady: 'Hardware scanner ready',
    typeInstead: 'You can still type codes below.',
    blocked: 'Manual entry is off too, so scanning is blocked.',
    notHere: 'Scan not taken: go back to scan it',
    notYet: 'Scan not taken: wait a moment and scan it again',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    scanWith: 'Scan with',
    camera: 'Camera',
    scanner: 'Hardware scanner',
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
