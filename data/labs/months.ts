/** Each month's names and abbreviations in the six languages, in lower case and without accents. */
export const MONTH_NAMES = [
  'january jan janvier janv januar janner enero ene जनवरी',
  'february feb fevrier fevr fev februar febrero फरवरी',
  'march mar mars marz maerz mrz marzo मार्च',
  'april apr avril avr abril abr अप्रैल',
  'may mai mayo मई',
  'june jun juin juni junio जून',
  'july jul juillet juil juill juli julio जुलाई',
  'august aug aout agosto ago अगस्त',
  'september sep sept septembre septiembre setiembre सितंबर सितम्बर',
  'october oct octobre oktober okt octubre अक्टूबर अक्तूबर',
  'november nov novembre noviembre नवंबर नवम्बर',
  'december dec decembre dezember dez diciembre dic दिसंबर दिसम्बर',
].map((names) => names.split(' '));
