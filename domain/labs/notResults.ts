import { memoise } from './memoise';
import { anyWord, fold, wholeText, wordsOf } from './text';

const VITAL_SIGN_PHRASE = anyWord([
  'blood pressure|(?:sys|sis|dias)toli[a-z]+|(?:heart|pulse|respiratory|respiration) rate',
  'bmi|imc|spo2|pulse ox[a-z]*|body (?:mass|weight|height|length|temperature|surface|fat)',
  'circumference|(?:tension|pression|presion) arteri[a-z]+|tour de taille|mas+[ae] corpor[a-z]+',
  'fre[qc]uenc(?:e|ia) (?:cardia|respirato)[a-z]+',
  'blutdruck|(?:herz|atem)frequenz|korper(?:gewicht|grosse|temperatur)|(?:bauch|taillen)umfang',
  'visual acuity|intraocular|(?:pr|qtc?) interval|qrs|fev ?1|fvc|t[- ]score',
  '视力|眼压|间期|电轴|肺活量|骨密度|体脂|腰臀比',
  '血压|收缩压|舒张压|心率|脉搏|体温|身高|体重|[腰臀]围|呼吸频率|रक्तचाप|ब्लड प्रेशर|हृदय गति|बीएमआई',
]);

/** These are vital signs only as a whole name: "Spezifisches Gewicht" is a urine test. */
const VITAL_SIGN_NAME = wholeText([
  '[sd]?bp|hr|rr|pulse|weight|height|temp|temperatur[ea]?|waist|respirations?',
  'pouls|poids|taille|puls|gewicht|grosse|pulso|peso|talla|estatura|altura',
  '呼吸|नाडी|वजन|ऊंचाई|ऊँचाई|लंबाई|तापमान',
]);

// prettier-ignore
const VITAL_SIGN_CODES = new Set([
  '8867-4', '9279-1', '8310-5', '8302-2', '8306-3', '29463-7', '3141-9', '39156-5', '3140-1',
  '8480-6', '8462-4', '8478-0', '85354-9', '55284-4', '59408-5', '2710-2', '9843-4', '8287-5',
]);

const IDENTIFIED_THING =
  'patient|specimen|sample|accession|account|order|requisition|lab|report|visit|client|control';
const PAPERWORK_NAME = wholeText([
  `(?:${IDENTIFIED_THING})(?: (?:id|no|nr|number|name))?`,
  'id|no|mrn|uhid|npi|age|sex|gender|page|(?:tele)?phone|tel|fax|(?:zip|post|postal|pin) ?code|zip',
  'dossier|code postal|sexe|alter|geschlecht|seite|plz|(?:auftrags|proben|patienten) ?(?:nr|nummer)',
  'edad|sexo|pagina|codigo postal|telefono?|folio',
  '年龄|性别|电话|邮编|(?:标本|样本|条码|病历|门诊|住院|床|序)编?号|आयु|उम्र|लिंग|पिन कोड|नमूना संख्या',
]);

const NO_RESULT = wholeText([
  '[-–—.?/*_ ]*|#?n/?a|null|nan|dnr|tnp|qns|pending|cancell?ed|to follow',
  'not (?:applicable|available|done|performed|reported|tested)|test not performed',
  'see (?:notes?|comments?|below|report):?|en cours|non (?:realise|effectue)|annule',
  'folgt|entfallt|storniert|pendiente|no realizado|未[做查检]|待[查检]|लंबित',
]);

const withoutBrackets = (folded: string): string => wordsOf(folded.replace(/[([].*/, '')).join(' ');

export const isVitalSign = memoise((name): boolean => {
  const folded = fold(name);
  return VITAL_SIGN_PHRASE.test(folded) || VITAL_SIGN_NAME.test(withoutBrackets(folded));
});

export function isVitalSignCode(loinc = ''): boolean {
  return VITAL_SIGN_CODES.has(loinc);
}

/** An age, a postcode, a specimen number and the like. */
export const isPaperwork = memoise((name): boolean =>
  PAPERWORK_NAME.test(withoutBrackets(fold(name))),
);

/** An empty value, or one that only says that there is none. */
export function isNoResult(value: string): boolean {
  return NO_RESULT.test(fold(value));
}
