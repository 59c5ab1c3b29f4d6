import { anyWord, fold, wordsOf } from './text';

const NORMAL = anyWord(
  [
    'normal(?:e|es|bereich|wert)?|desirable|optim(?:al|ale|um|o)|sufficien(?:t|cy)|adequate',
    'negative?|non?[ -]?diabeti[a-z]+|low(?:er)? risk|souhaitable|suffisant|negatif',
    'wunschenswert|ausreichend|deseable|suficien(?:te|cia)|negativo',
    '正常|合适|理想|充足|阴性|(?<!अ)सामान्य|वांछनीय|(?<!अ)पर्याप्त',
  ],
  'g',
);

const ABNORMAL = anyWord([
  'high|low|borderline|elevated|near|above|risk|abnormal|critical|positi[a-z]+|equivocal',
  '(?:pre)?diabet[a-z]+|(?:defi[cz]i|insuff?i[cs]|toxi)[a-z]+',
  'elevee?|limite|risque|carence|erhoht|grenzwertig|mangel|risiko|alto|bajo|elevado|riesgo',
  '升高|偏高|偏低|边缘|不足|缺乏|阳性|उच्च|कमी|असामान्य|अपर्याप्त',
]);

const NEUTRAL = anyWord(
  [
    'ref|reference|range|interval|values?|standard|expected|limits?|between|from|adults?|(?:fe)?males?|(?:wo)?men|fasting',
    'n|vn|vr|m|f|w|valeurs?|usuelles?|normes?|intervalle|de|entre|adultes?|hommes?|femmes?|norm|referenz(?:bereich)?|von',
    'manner|frauen|erwachsene|valor(?:es)?|referencia|rango|intervalo|adultos?|hombres?|mujer(?:es)?',
    '参考(?:值|范围|区间)|成人|[男女]性?|संदर्भ|सीमा|पुरुष|महिला|तक',
  ],
  'g',
);

/** "Deficient" or "Near optimal", but not "Low risk". */
export function isAbnormalLabel(label: string): boolean {
  return ABNORMAL.test(fold(label).replace(NORMAL, ' '));
}

/** "Desirable" or "Non-diabetic". */
export function isNormalLabel(label: string): boolean {
  return fold(label).search(NORMAL) !== -1 && !isAbnormalLabel(label);
}

/** Nothing, or only words such as "Ref." and "Adults". */
export function isNeutralLabel(label: string): boolean {
  return wordsOf(fold(label).replace(NEUTRAL, ' ')).length === 0;
}
