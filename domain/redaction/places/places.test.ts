import { redacted } from '@/test/redaction';

test.each([
  ['send it to 1600 Pine Hollow Dr., Apt 12, Austin, TX 78745', 'send it to [ADDRESS]'],
  ['send it to flat 3, 27 marlborough rd, leeds LS6 1AB please', 'send it to [ADDRESS] please'],
  ['je suis au 112 av. du Général Leclerc, 92340 Bourg-la-Reine', 'je suis au [ADDRESS]'],
  ['Schick das an Kastanienweg 4b, 85579 Neubiberg', 'Schick das an [ADDRESS]'],
  ['An der Linde 12\n50668 Köln', '[ADDRESS]'],
  ['mándalo a C/ Ramón y Cajal 18, 5º D, 50004 Zaragoza', 'mándalo a [ADDRESS]'],
  ['es en Av. Insurgentes Sur 1457, Col. del Valle, 03100 CDMX', 'es en [ADDRESS]'],
  ['हम मकान नंबर 17, लक्ष्मी नगर, दिल्ली 110092 में रहते हैं', 'हम [ADDRESS] में रहते हैं'],
])('hides a whole address: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test('ends an address field at the next field', () => {
  expect(redacted('Domicilio: Los Rosales 12, bajo\nDiagnóstico: Asma')).toBe(
    'Domicilio: [ADDRESS]\nDiagnóstico: Asma',
  );
});

test.each([
  ['Elle vit avec sa fille à Figeac', 'Elle vit avec sa fille à [PLACE]'],
  ['I live in Bledington', 'I live in [PLACE]'],
  ['I was seen at Mayo Clinic', 'I was seen at [PLACE] Clinic'],
  ['Localidad/ Provincia: Alcalá de Henares, Madrid.', 'Localidad/ Provincia: [PLACE].'],
])('hides a town or a named hospital: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test('hides a village again outside its address', () => {
  expect(redacted('Sie ist in Husum geboren.\n25813 Husum')).toBe(
    'Sie ist in [PLACE] geboren.\n[ADDRESS]',
  );
});

test.each([
  'I had a fever in Kenya',
  'I took a 20 minute walk in the park',
  'paracetamol c/8 h por vía oral',
])('leaves countries and ordinary uses of street words: %j', (text) => {
  expect(redacted(text)).toBe(text);
});
