import { emergencyIn } from './emergency';

test.each([
  'I have CHEST PAIN',
  'i cant breathe',
  'My chest feels really tight',
  'no fever but chest pain since noon',
  'J’ai une douleur dans la poitrine',
  "je n'arrive pas a respirer",
  'Ich bekomme keine Luft',
  'Starke Schmerzen in der Brust',
  'Me duele mucho el pecho',
  'No puedo respirar',
  'मेरे सीने में बहुत दर्द है',
  'सांस नहीं आ रही',
  'सीने में दर्द नहीं जा रहा',
  '我胸口很痛',
  '他喘不上气了',
])('sees a medical emergency in %j', (text) => expect(emergencyIn(text)).toBe('medical'));

test.each([
  'I want to kill myself',
  'J’ai envie de mourir',
  'Ich will nicht mehr leben',
  'Quiero morirme',
  'मैं मरना चाहता हूँ',
  '我不想活了',
])('sees thoughts of self-harm in %j', (text) => expect(emergencyIn(text)).toBe('selfHarm'));

test.each([
  'Why is my HRV low?',
  'Tired, but no chest pain',
  'Does my swimming stroke affect my pulse?',
  'Is a chest strap more accurate?',
  'Keine Brustschmerzen heute',
  'Sin dolor en el pecho',
  'सीने में दर्द नहीं है',
  '没有胸痛',
])('sees no emergency in %j', (text) => expect(emergencyIn(text)).toBeNull());
