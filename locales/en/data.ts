export const data = {
  title: 'Your data',
  summary: 'Back up, restore, export or delete',
  recoveryCode: 'Recovery code',
  backup: {
    title: 'Back up',
    line: 'One encrypted file with all your records',
    explanation:
      'A backup holds all your records and documents, but not your AI key. Only this code opens it, and nobody can replace a lost code. Keep it somewhere other than this phone.',
    copy: 'Copy code',
    copied: 'Code copied',
    codeIsKept: 'I have kept this code safe',
    create: 'Create backup',
    didYouSave:
      'Did you save the file somewhere other than this phone, such as a cloud drive or a computer?',
    saved: 'Yes, it’s saved',
    shareAgain: 'Not yet, share it again',
    done: 'Backup saved',
    reminder_one:
      '{{count}} result is only on this phone. A backup keeps it safe if the phone is lost.',
    reminder_other:
      '{{count, number}} results are only on this phone. A backup keeps them safe if the phone is lost.',
  },
  restore: {
    title: 'Restore a backup',
    line: 'From this phone or another one',
    explanation:
      'The backup’s records are added to what is on this phone. Nothing here is replaced.',
    choose: 'Choose the backup file',
    codeHint: 'The 24 letters and digits that were shown when the backup was made.',
    start: 'Restore',
    done: 'Backup restored',
    doneLine:
      'Your records and documents are on this phone. A backup doesn’t hold your AI key or the app lock, so set those up again on a new phone.',
    refusals: {
      notABackup: 'This isn’t a Nadilo backup. Look for a file whose name ends in .nadilo.',
      wrongCode:
        'This code doesn’t open this backup. Check all 24 characters. Nothing was changed.',
      damaged:
        'This backup is damaged or incomplete. Download it again, or choose another. Nothing was changed.',
      newerFormat:
        'This backup was made by a newer Nadilo. Update the app, then try again. Nothing was changed.',
    },
  },
  export: {
    csv: 'Export labs as CSV',
    csvLine: 'For a spreadsheet. Not encrypted.',
    fhir: 'Export labs as FHIR',
    fhirLine: 'For other health apps. Not encrypted.',
    nothing: 'There are no lab results to export yet.',
  },
  deleteAll: {
    title: 'Delete all data',
    question: 'Delete all data?',
    explanation:
      'This erases every read, lab result, document, note, conversation, medication and handout in Nadilo, with your AI key, recovery code and settings. Widgets and the watch are cleared, and live links are revoked.\n\nYour phone’s health store and backups you saved elsewhere are not touched. This can’t be undone.',
    confirm: 'Delete everything',
    unfinished: 'Deleting hasn’t finished',
    unfinishedLine:
      'Some of your data may still be on this phone. Try again. Nadilo also carries on by itself each time it opens.',
  },
  stillLive_one:
    '{{count}} handout link is still live. Nadilo will revoke it as soon as it can reach the link service.',
  stillLive_other:
    '{{count}} handout links are still live. Nadilo will revoke them as soon as it can reach the link service.',
  lock: {
    title: 'App lock',
    on: 'On',
    off: 'Off',
    switch: 'Lock Nadilo',
    line: 'Asks for your face, fingerprint or passcode each time you come back.',
    noPasscode: 'Set a passcode in your phone’s settings first.',
    locked: 'Nadilo is locked',
    unlock: 'Unlock',
    prompt: 'Unlock Nadilo',
  },
  unreadable: {
    title: 'Your data couldn’t be opened',
    unknown: 'This often passes. Try again, or restart your phone.',
    missingKey: 'The key that unlocks it is missing from this phone’s secure storage.',
    newer: 'It was saved by a newer Nadilo. Update the app to open it.',
    outOfSpace: 'Your phone is out of space. Free some up and try again.',
    kept: 'Nothing has been erased. Restoring sets this data aside and keeps it.',
  },
};
