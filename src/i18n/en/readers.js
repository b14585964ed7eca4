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
    useHardware: 'Use a hardware scanner',
    useCamera: 'Use the camera',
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
