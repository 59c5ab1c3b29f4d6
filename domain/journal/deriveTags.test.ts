import { deriveTags } from './deriveTags';
import { correctedTags } from './note';

describe('finds what a note speaks of', () => {
  test.each([
    ['en', 'Slept really badly and woke with a HEADACHE.', ['poorSleep', 'headache']],
    [
      'fr',
      'Très fatiguée, mal à la tête après deux verres de vin',
      ['tired', 'headache', 'alcohol'],
    ],
    ['de', 'Seit gestern Rückenschmerzen und viel Arbeitsstress', ['stress', 'pain']],
    ['es', 'Me duele mucho la cabeza y tengo nauseas', ['headache', 'nausea']],
    ['hi', 'आज सिर में बहुत दर्द है और थकान भी', ['tired', 'headache']],
    ['hi', 'aaj sar dard hai aur stress bhi', ['stress', 'headache']],
    ['zh-Hans', '昨晚没睡好，今天头疼', ['poorSleep', 'headache']],
  ])('%s: %s', (language, text, tags) => {
    expect(deriveTags(text, language)).toEqual(tags);
  });
});

describe('gives no tag for what a note denies', () => {
  test.each([
    ['en', 'no headache today'],
    ['en', 'I didn’t have any coffee'],
    ['en', 'No fever, cough or nausea'],
    ['en', 'The headache is finally gone'],
    ['en', 'Pain-free all day'],
    ['en', 'Not feeling great'],
    ['fr', 'Pas de mal de tête ni de fièvre'],
    ['fr', 'Je n’ai plus de fièvre'],
    ['de', 'Heute keine Kopfschmerzen'],
    ['de', 'Müde bin ich nicht'],
    ['es', 'Hoy no me duele la cabeza'],
    ['es', 'Sin fiebre ni tos'],
    ['hi', 'आज सिरदर्द नहीं है'],
    ['hi', 'बुखार या खांसी नहीं है'],
    ['hi', 'aaj headache nahi hai'],
    ['zh-Hans', '今天没有头痛、发烧'],
    ['zh-Hans', '头不疼了'],
  ])('%s: %s', (language, text) => {
    expect(deriveTags(text, language)).toEqual([]);
  });
});

describe('keeps a denial to its own clause', () => {
  test.each([
    ['en', 'No headache but very tired'],
    ['en', 'No headache, tired though'],
    ['en', 'No coffee. Tired.'],
    ['fr', 'Pas de fièvre mais épuisé'],
    ['de', 'müde keine Kopfschmerzen'],
    ['es', 'No tengo fiebre, estoy cansada'],
    ['hi', 'थकान है पर बुखार नहीं'],
    ['zh-Hans', '没有发烧，很累'],
  ])('%s: %s', (language, text) => {
    expect(deriveTags(text, language)).toEqual(['tired']);
  });
});

test('does not take "couldn\'t sleep" as denying what follows', () => {
  expect(deriveTags("couldn't sleep headache all morning", 'en')).toEqual([
    'poorSleep',
    'headache',
  ]);
});

test('keeps a symptom that has not gone', () => {
  expect(deriveTags('The headache has not gone', 'en')).toEqual(['headache']);
});

test('reads a note in another language than the app', () => {
  expect(deriveTags('Ich habe heute Kopfweh', 'en')).toEqual(['headache']);
});

test('does not take French bread for pain', () => {
  expect(deriveTags('J’ai mangé du pain', 'en')).toEqual([]);
});

test('does not take hay fever for a fever', () => {
  expect(deriveTags('hay fever again', 'en')).toEqual(['allergy']);
});

test("lets the user's corrections overrule what was derived", () => {
  expect(correctedTags(['tired', 'pain'], { pain: false, travel: true })).toEqual([
    'tired',
    'travel',
  ]);
});
