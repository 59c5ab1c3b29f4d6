import { redacted } from '@/test/redaction';

test.each([
  ['write to ann.lee+labs@example.co.uk.', 'write to [EMAIL].'],
  ['it is kwame dot asante at example dot com', 'it is [EMAIL]'],
  ['请发到lixy82@example.com谢谢', '请发到[EMAIL]谢谢'],
])('hides an email: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['see https://portal.example.org/results?id=4412, please', 'see [LINK], please'],
  ['I post as @runner_ann', 'I post as [LINK]'],
  ['from 203.0.113.42', 'from [LINK]'],
  ['微信zym_1988', '微信[LINK]'],
])('hides other addresses on the internet: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each(['glucose 140 @ 8am', '2 tablets @ bedtime'])(
  'leaves an @ that means "at": %j',
  (text) => {
    expect(redacted(text)).toBe(text);
  },
);
