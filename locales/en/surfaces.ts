export const surfaces = {
  stages: { redacting: 'Redacting', sending: 'Sending', writing: 'Writing', done: 'Done' },
  openApp: 'Open Nadilo',
  shortLines: {
    building: 'Learning your usual',
    waiting: 'Waiting for readings',
    stale: 'Open to refresh',
  },
  stale: {
    caption: 'Last read: {{date}}',
    headline: 'Open Nadilo on your phone for today’s read',
  },
  onDevice: {
    title: 'On-device AI',
    summary: { on: 'Writes short reads on this phone', off: 'Off', unavailable: 'Not available' },
    switch: 'Write short reads on this phone',
    availability: {
      available:
        'Apple Intelligence adds a few words to your read. It needs no key or connection, and nothing leaves the phone.',
      unsupportedDevice:
        'This phone has no model that Nadilo can use. It takes an iPhone with Apple Intelligence and iOS 26 or later.',
      switchedOff:
        'Apple Intelligence is off. Turn it on in your iPhone’s Settings, then come back.',
      downloading: 'Your iPhone is still downloading its model. Check again in a while.',
      unsupportedLanguage: 'The model on this iPhone can’t write in this language yet.',
    },
  },
};
