import { splitName } from '@/domain/labs/cells';
import { dateRole } from '@/domain/labs/dates';
import { isKnownName } from '@/domain/labs/identity';
import { anyWord, fold } from '@/domain/labs/text';
import { readDateCell } from './dateCell';

/** The first that matches decides, so "Result date" is a date and "Reference value" a range. */
const HEADINGS = {
  biomarkerId: ['nadilo id'],
  loinc: ['loinc(?! ?(?:name|desc))'],
  comparator: ['comparator|operator|comparateur|comparador'],
  ignored: [
    'id|code|no|nr|number|patient|doctor|physician|provider|laboratory|(?:^lab$)|source|method',
    'notes?|comments?|remarks?|previous|prior|last|optimal|target',
    'commentaires?|remarques?|laboratoire|methode|anterieure?s?|anteriorites?|precedente?s?',
    'kommentar|bemerkung(?:en)?|notiz(?:en)?|labor|vorwerte?|vorbefund',
    'notas?|comentarios?|observaciones|laboratorio|metodo|paciente|codigo|anterior|previo',
    '序号|编号|代码|姓名|备注|方法|医院|上次|前次|历史|टिप्पणी|रोगी|मरीज|पिछला',
  ],
  date: [
    'date|(?:^time(?:stamp)?$)|datetime|day|[a-z]*datum|fecha|日期|(?:^时间)|दिनांक|तारीख|तिथि',
  ],
  flag: [
    'flags?|status|interpretation|abnormal|(?:in|out of) range|high ?/ ?low|statut|bewertung|estado',
    '提示|标志|状态|स्थिति',
  ],
  low: ['low(?:er)?|min(?:imum|imo)?|inferi(?:eure?|or)|basse|unter(?:e|grenze)|von|下限|न्यूनतम'],
  high: ['high|upper|max(?:imum|imo)?|superi(?:eure?|or)|haute|ober(?:e|grenze)|bis|上限|अधिकतम'],
  unit: ['units?|uom|unites?|[a-z]*einheit(?:en)?|unidad(?:es)?|单位|इकाई|यूनिट|मात्रक'],
  range: [
    'ranges?|ref|referen[a-z]+|norm(?:al|ale|ales|es?|bereich|werte?)?|interval(?:le|o)?|rango',
    'usuelles|参考|范围|正常值|संदर्भ|सीमा|सामान्य|रेंज',
  ],
  section: [
    'specimen|sample|panel|category|group|section|echantillon|categorie|material|kategorie|muestra',
    'categoria|标本|样本|类别|नमूना',
  ],
  value: [
    '(?:results?|values?|reading)(?! ?(?:name|type))|resultats?|valeurs?|ergebnis(?:se)?',
    '(?:mess)?werte?|resultados?|valor(?:es)?|结果|数值|测定值|检测值|परिणाम|नतीजा|मान',
  ],
  name: [
    '(?:test)?name|tests?|analytes?|(?:bio)?markers?|components?|parameters?|investigation|item',
    'observation|description|measure(?:ment)?|nom|analyses?|examen|parametres?|(?:bio)?marqueur',
    'analyt|untersuchung|bezeichnung|laborwert|nombre|prueba|analisis|analito|parametro',
    'determinacion|(?:bio)?marcador|项目|名称|指标|जांच|जाँच|परीक्षण|टेस्ट|नाम',
  ],
};

/** `test` is a known biomarker's name, and `day` is a date. Both head a column of values. */
export type Role = keyof typeof HEADINGS | 'test' | 'day' | 'unknown';

const PATTERNS = Object.entries(HEADINGS).map(([role, words]) => ({
  role: role as Role,
  pattern: anyWord(words),
}));

/** "referenceRange" and "reference_range" are "reference range". */
export const spaced = (heading: string): string =>
  heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');

export function roleOf(heading: string): Role {
  if (readDateCell(heading, null).length > 0) return 'day';
  if (isKnownName(heading) || splitName(heading).unit !== '') return testOrValue(heading);
  return roleOfWords(heading);
}

/** "Result (mg/dL)" is a value column, and "Zonulin (ng/mL)" a test. */
function testOrValue(heading: string): Role {
  const { name } = splitName(heading);
  const role = isKnownName(name) ? 'test' : roleOfWords(name);
  return role === 'unknown' ? 'test' : role;
}

function roleOfWords(heading: string): Role {
  const words = fold(spaced(heading));
  const role = PATTERNS.find(({ pattern }) => pattern.test(words))?.role ?? 'unknown';
  const isVague = role === 'unknown' || role === 'section';
  return isVague && dateRole(words) ? 'date' : role;
}
