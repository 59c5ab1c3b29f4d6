export const deletion = {
  titles: {
    labResult: 'Delete this result?',
    sourceDocument: 'Delete this import?',
    note: 'Delete this note?',
    medication: 'Delete this medication?',
    conversation: 'Delete this conversation?',
    prepDoc: 'Delete this saved result?',
    handout: 'Delete this handout?',
  },
  alsoGoes: 'These go with it:',
  also: {
    labResults_one: '{{count}} lab result',
    labResults_other: '{{count}} lab results',
    documents: 'The source document, which has no other results',
    prepDocs_one: '{{count}} saved result in Prepare',
    prepDocs_other: '{{count}} saved results in Prepare',
    handouts_one: '{{count}} handout',
    handouts_other: '{{count}} handouts',
    links_one: '{{count}} link, which will be revoked',
    links_other: '{{count}} links, which will be revoked',
    sent_one: '{{count}} entry in the list of what was sent',
    sent_other: '{{count}} entries in the list of what was sent',
    queued_one: '{{count}} request waiting to be sent',
    queued_other: '{{count}} requests waiting to be sent',
  },
  final: 'This can’t be undone.',
  stillLive_one:
    'Deleted. {{count}} link is still live, and will be revoked once the link service can be reached.',
  stillLive_other:
    'Deleted. {{count}} links are still live, and will be revoked once the link service can be reached.',
};
