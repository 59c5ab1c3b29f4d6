export const surfaces = {
  stages: { redacting: 'Redacting', sending: 'Sending', writing: 'Writing', done: 'Done' },
};
