const ACCENTS_AND_NUKTA = /[\u0300-\u036f\u093c]/g;
const CANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';

/** Evens out what people spell either way: case, accents, apostrophes and Hindi's optional dots. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_NUKTA, '')
    .replace(CANDRABINDU, ANUSVARA)
    .replaceAll('ß', 'ss')
    .replace(/n['’]t/g, 'nt')
    .replace(/['’\- \t]+/g, ' ');
}
