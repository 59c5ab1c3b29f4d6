import { redacted } from '@/test/redaction';

test('a date with no year is its latest past occurrence', () => {
  expect(redacted('saw me on 3 May')).toBe('saw me on [249 days ago]');
});

test.each([
  ['I will see her on 3 May', 'I will see her on [in 116 days]'],
  ['mon prochain rdv est le 3 mai', 'mon prochain rdv est le [in 116 days]'],
  ['Mein Termin ist am 3.5.', 'Mein Termin ist am [in 116 days]'],
  ['tengo cita el 3 de mayo', 'tengo cita el [in 116 days]'],
  ['३ मई को ऑपरेशन होगा', '[in 116 days] को ऑपरेशन होगा'],
  ['我5月3日要复查', '我[in 116 days]要复查'],
])('a date with no year lies ahead when the sentence points ahead: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test('an appointment in the past tense lies behind', () => {
  expect(redacted('my appointment was on 3 May')).toBe('my appointment was on [249 days ago]');
});

test('each clause has its own direction', () => {
  expect(redacted('I fell on 3 January but will be seen on 9 January')).toBe(
    'I fell on [4 days ago] but will be seen on [in 2 days]',
  );
});

test('today’s date is today, not a year ago', () => {
  expect(redacted('drawn on 7 January')).toBe('drawn on [today]');
});

test.each([
  '2026-05-03',
  'May 3rd, 2026',
  '03-MAY-26',
  '3 mai 2026',
  '03.05.2026',
  '3 de mayo de 2.026',
  '३ मई २०२६',
  '2026年5月3日',
  '二〇二六年五月三日',
])('reads %s', (date) => {
  expect(redacted(date)).toBe('[249 days ago]');
});

test('29 February is that of the last leap year', () => {
  expect(redacted('it began on 29 February')).toBe('it began on [1043 days ago]');
});

test('"last year" sets the year', () => {
  expect(redacted('it began on 3 January last year')).toBe('it began on [369 days ago] last year');
});

test('a month counts in months', () => {
  expect(redacted('since March 2026')).toBe('since [10 months ago]');
});

test('a day with no month is the latest one', () => {
  expect(redacted('it started on the 23rd')).toBe('it started on the [15 days ago]');
});

test('both ends of a range get an offset', () => {
  expect(redacted('in hospital from 3 to 5 May')).toBe(
    'in hospital from [249 days ago] to [247 days ago]',
  );
});

test('another date in the text settles the order of day and month', () => {
  expect(redacted('3/5/2026 and 13/5/2026')).toBe('[249 days ago] and [239 days ago]');
});

test('a date whose order is unknown gets no offset', () => {
  expect(redacted('seen 3/5/2026')).toBe('seen [DATE]');
});

test('a date that does not exist gets no offset', () => {
  expect(redacted('seen 31 April 2026')).toBe('seen [DATE]');
});

test.each([
  ['DOB 14/02/1959', 'DOB [BIRTH DATE]'],
  ['née le 1er août 1957', 'née le [BIRTH DATE]'],
  ['bday is nov 30 85 so im 41', 'bday is [BIRTH DATE] so im 41'],
  ['geb. 04.07.66', 'geb. [BIRTH DATE]'],
  ['Fecha de nacimiento: 11/02/1951', 'Fecha de nacimiento: [BIRTH DATE]'],
  ['जन्म तिथि: 12.04.1979', 'जन्म तिथि: [BIRTH DATE]'],
  ['2019年5月5日出生', '[BIRTH DATE]出生'],
])('a birth date gets no offset: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  '2 may be enough',
  'a week or 2 ago',
  'it went from 7/10 to 3/10',
  'I live on the 3rd floor',
  '咳嗽3月余',
])('leaves what only looks like a date: %j', (text) => {
  expect(redacted(text)).toBe(text);
});
