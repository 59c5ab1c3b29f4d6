/** The parts that units are made of. Spellings are in lower case, without accents, dots or spaces. */

type Multiple = [scale: number, spellings: string];
type Measure = [kind: string, scale: number, spellings: string];

export const PREFIXES: Multiple[] = [
  [1e3, 'k kilo 千 किलो'],
  [1e-1, 'd deci dezi 分 डेसी डे डी'],
  [1e-3, 'm milli mili 毫 मिली मि एम'],
  [1e-6, 'u mc micro mikro 微 माइक्रो'],
  [1e-9, 'n nano 纳 नैनो एन'],
  [1e-12, 'p pico piko 皮 पिको पी'],
  [1e-15, 'f femto 飞 फेम्टो एफ'],
];

/** These take a prefix. */
export const METRIC_MEASURES: Measure[] = [
  ['mass', 1, 'g gm gms gr gram grams gramm gramme grammes gramo gramos 克 ग्राम ग्रा जी'],
  ['volume', 1, 'l lt ltr lit liter liters litre litres litro litros 升 लीटर ली एल'],
  ['substance', 1, 'mol mole moles 摩尔 मोल'],
  ['charge', 1, 'eq val equivalent equivalents 当量'],
  ['osmoles', 1, 'osm osmol osmole osmoles'],
  ['activity', 1, 'u iu ui ie e unit units unite unites unidades internationalunit'],
  ['activity', 1, 'internationalunits enzymeunit 单位 国际单位 यूनिट यू आईयू'],
  ['activity', 6e7, 'kat'],
];

export const OTHER_MEASURES: Measure[] = [
  ['none', 1, 'ratio index inr ph score quotient indice titer titre s/co coi ai mom 比值 अनुपात'],
  ['percent', 1, '% vol% percent pct prozent pourcent porciento प्रतिशत'],
  ['percent', 0.1, '‰ promille'],
  ['count', 1, '# cell cells cellules zellen celulas cel ery leu rbc rbcs wbc wbcs 个 细胞'],
  ['count', 1, 'copies kopien copias cfu ufc kbe कोशिकाएं कोशिकाएँ सेल सेल्स'],
  ['volume', 1e-3, 'cc cm3'],
  ['volume', 1e-6, 'mm3 cumm cmm mmc cubicmillimeter घनमिमी'],
  ['volume', 1e-15, 'um3 u3 cumicron cubicmicron'],
  ['time', 1, 's sec secs second seconds seconde secondes sek sekunden seg segundos 秒 सेकंड'],
  ['time', 60, 'min mn minute minutes minuto minutos 分钟 मिनट'],
  ['time', 3600, 'h hr hrs hour hours heure heures std stunde hora horas 小时 घंटा घंटे'],
  ['time', 86400, 'd day j jour tag die dia 天 दिन'],
  ['length', 1e-3, 'mm millimeter millimeters 毫米 मिमी'],
  ['length', 1e-10, 'angstrom angstroms'],
  ['pressure', 1, 'mmhg torr'],
  ['pressure', 7.50062, 'kpa'],
  ['bodySurface', 1, 'bsa'],
  ['highPowerField', 1, 'hpf hp gf champ campo'],
  ['lowPowerField', 1, 'lpf lp'],
  ['arbitrary', 1, "au ua arbu arb'u ru"],
  ['deviation', 1, 'sd sds'],
  ['ehrlich', 1, 'eu'],
  ['phospholipid', 1, 'gpl mpl apl gplu mplu aplu'],
];

/** Words that multiply a count, as in "lakh/cumm". */
export const COUNT_MULTIPLES: Multiple[] = [
  [1e3, 'k th thou thous thousand thousands tsd tausend mille milliers mil miles 千 हजार'],
  [1e4, '万'],
  [1e5, 'lakh lakhs lac lacs लाख'],
  [1e6, 'm mill million millions mio millionen millon millones 百万 मिलियन'],
  [1e9, 'giga gpt billion bil mrd'],
  [1e12, 't tera tpt trillion tril'],
];

/** Spellings that laboratories also use for another unit. The biomarker decides which is meant. */
export const SECOND_MEANINGS: [spelling: string, meaning: string][] = [
  ['g/l', '10^9/l'],
  ['mil/ul', '10^6/ul'],
  ['mil/mcl', '10^6/ul'],
  ['mil/mm3', '10^6/ul'],
  ['mil/cumm', '10^6/ul'],
  ['cumm', '/ul'],
  ['cmm', '/ul'],
  ['mm3', '/ul'],
  ['ul', '/ul'],
  ['mm', 'mm/h'],
  ['mm', 'mmol/l'],
  ['um', 'umol/l'],
  ['nm', 'nmol/l'],
];
