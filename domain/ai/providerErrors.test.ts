import { errorFor } from './providerErrors';

const NOW = new Date('2027-01-07T08:00:00Z');
const resetOf = (headers) => errorFor({ status: 429, headers, body: '' }, NOW).resetsAt;

test('waits only for the limit that is used up', () => {
  const headers = {
    'x-ratelimit-remaining-requests': '40',
    'x-ratelimit-reset-requests': '9h',
    'x-ratelimit-remaining-tokens': '0',
    'x-ratelimit-reset-tokens': '1m30.5s',
  };
  expect(resetOf(headers)).toBe('2027-01-07T08:01:30.500Z');
});

test('reads a retry-after that is a date', () => {
  expect(resetOf({ 'retry-after': 'Thu, 07 Jan 2027 08:05:00 GMT' })).toBe(
    '2027-01-07T08:05:00.000Z',
  );
});

test.each([{}, { 'retry-after': 'soon' }])('invents no reset time from %j', (headers) => {
  expect(resetOf(headers)).toBeNull();
});
