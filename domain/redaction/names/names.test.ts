import { checked, draftsOf, redacted } from '@/test/redaction';
import { outputOf } from '../draft';

test.each([
  ['Dr. Lee saw me', '[NAME] saw me'],
  ['I saw Mr. Parkinson today', 'I saw [NAME] today'],
  ['rdv avec le dr le goff demain', 'rdv avec le [NAME] demain'],
  ['Ich war bei Frau Koch und bin müde', 'Ich war bei Frau [NAME] und bin müde'],
  ['la doctora Calvo me subió la dosis', 'la doctora [NAME] me subió la dosis'],
  ['डॉ. शर्मा ने दवा दी', 'डॉ. [NAME] ने दवा दी'],
])('hides a name after a title: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['my sister anjali has it too', 'my sister [NAME] has it too'],
  ['mon fils Côme a de la fièvre', 'mon fils [NAME] a de la fièvre'],
  ['meine Tochter Wiebke hat Fieber', 'meine Tochter [NAME] hat Fieber'],
  ['mi cuñada Luz tiene anemia', 'mi cuñada [NAME] tiene anemia'],
  ['mere pati harvinder ka sugar high hai', 'mere pati [NAME] ka sugar high hai'],
  ['मेरी पत्नी सुनीता को बुखार है', 'मेरी पत्नी [NAME] को बुखार है'],
])('hides a name after a relative: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['MY NAME IS DARNELL WOODS AND I FEEL ILL', 'MY NAME IS [NAME] AND I FEEL ILL'],
  ["je m'appelle Aimé Boulanger", "je m'appelle [NAME]"],
  ['me llamo Dolores Cuesta Bravo', 'me llamo [NAME]'],
  ['मेरा नाम आशा वर्मा है', 'मेरा नाम [NAME] है'],
])('hides a name in an introduction: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['Patient: BRIGHTWELL, Corinne    Sex: F', 'Patient: [NAME]    Sex: F'],
  ['Apellidos: Prado Nieto.\nEdad: 75 años', 'Apellidos: [NAME].\nEdad: 75 años'],
  ['PACIENTE: GOÑI ARRIETA, MIREN\nSexo: M', 'PACIENTE: [NAME]\nSexo: M'],
  ['Médico: Mª Ángeles Rico\nServicio de Urología', 'Médico: [NAME]\nServicio de Urología'],
  ['Patient/in: Eze, Ngozi', 'Patient/in: [NAME]'],
  ['पति का नाम: छोटे लाल गंगवार', 'पति का नाम: [NAME]'],
])('hides the value of a name field: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['Yours sincerely\n\nPrecious Moyo\nDiabetes Nurse', 'Yours sincerely\n\n[NAME]\nDiabetes Nurse'],
  ['Bien à vous,\nT. ROCHER, interne', 'Bien à vous,\n[NAME], interne'],
])('hides a signature: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['had lunch with Siobhan', 'had lunch with [NAME]'],
  ['had lunch with deshawn', 'had lunch with [NAME]'],
  ['Will says I snore', '[NAME] says I snore'],
  ["O'Shaughnessy thinks it is fine", '[NAME] thinks it is fine'],
  ["Thomas's fever is back", "[NAME]'s fever is back"],
  ['suivi de LAVOINE Stéphanie dans le service', 'suivi de [NAME] dans le service'],
])('hides a name that nothing announces: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test('tells an unlisted name from a typing slip by its spelling', () => {
  expect(redacted('my pharmacist wioletta can help, my pharmacist reccomended it')).toBe(
    'my pharmacist [NAME] can help, my pharmacist reccomended it',
  );
});

test.each([
  'my pulse rose, so I may mark it and hope it will pass',
  "j'ai une pierre au rein, grâce à quoi je dors mal",
  'Ich habe einen Stein in der Niere',
  'el quiste era benigno y la luz me da dolores de cabeza',
  'मन में शांति है और आराम की आशा है',
])('leaves an ordinary word that is also a name: %j', (text) => {
  expect(redacted(text)).toBe(text);
});

test('hides a name everywhere under one placeholder', () => {
  expect(redacted('Mrs Ann Okwuosa came in. Okwuosa is well, and I told ANN so.')).toBe(
    '[NAME] came in. [NAME] is well, and I told [NAME] so.',
  );
});

test('gives two people of one family their own placeholders', () => {
  expect(redacted('Ann Lee drove Tom Lee home.')).toBe('[NAME] drove [NAME 2] home.');
});

test('hides a known surname even where it could name a disease', () => {
  expect(redacted("Mr Smith is worse. Smith's disease has spread.")).toBe(
    "[NAME] is worse. [NAME]'s disease has spread.",
  );
});

test('keeps the disease of a person who shares its name', () => {
  expect(redacted("Mr. Parkinson has Parkinson's disease")).toBe("[NAME] has Parkinson's disease");
});

test('hides a name in every text of a request once one text gives it away', () => {
  const drafts = checked(draftsOf('Dr. Zvirbulis changed it', 'The Zvirbulis letter'));
  expect(drafts.map(outputOf)).toEqual(['[NAME] changed it', 'The [NAME] letter']);
});
