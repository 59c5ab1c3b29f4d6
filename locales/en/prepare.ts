export const prepare = {
  subtitle: 'For your next visit',
  kinds: {
    visit: 'Visit Prep',
    medication: 'Medication Review',
    document: 'Document Summary',
  },
  lines: {
    visit: 'A summary and questions from your notes and labs',
    medication: 'Your list, with each one in plain words',
    document: 'A letter or report, made easy to follow',
  },
  saved: 'Saved results',
  empty: {
    title: 'Nothing prepared yet',
    line: 'What you prepare is kept here, and can become a one-page handout for your clinician.',
    action: 'Prepare for a visit',
  },
  result: {
    summary: 'Summary',
    questions: 'Questions for your clinician',
    noQuestions: 'No questions yet. Tap Edit to add your own.',
    questionsHint: 'One question on each line.',
    byPhone: 'Written on this phone',
    visitOn: 'Visit on {{date}}',
    subject: 'Subject',
    labs: 'Lab results',
    handout: 'Make a handout',
  },
};
