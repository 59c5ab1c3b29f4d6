import type { Vocabulary } from './vocabulary';

/** From January on. */
export const MONTHS = [
  'january janvier januar jänner enero janvari जनवरी',
  'february février februar feber febrero farvari फ़रवरी',
  'march mars märz maerz marzo मार्च',
  'april avril abril अप्रैल अप्रेल',
  'may mai mayo मई',
  'june juin juni junio जून',
  'july juillet juli julio जुलाई',
  'august août agosto agast अगस्त',
  'september septembre septiembre setiembre sitambar सितंबर सितम्बर',
  'october octobre oktober octubre अक्टूबर अक्तूबर अक्टुबर',
  'november novembre noviembre navambar नवंबर नवम्बर',
  'december décembre dezember diciembre disambar दिसंबर दिसम्बर',
];

export const SHORT_MONTHS = [
  'jan janv ene',
  'feb febr fév févr',
  'mar mrz',
  'apr avr abr',
  '',
  'jun',
  'jul juil juill',
  'aug aoû ago',
  'sep sept',
  'oct okt',
  'nov',
  'dec dez dic',
];

/** The days of a month in words, from the first on. */
export const DAYS_IN_WORDS = [
  'first premier ersten erster primero uno पहली एक',
  'second deux zweiten dos दो',
  'third trois dritten tres तीन',
  'fourth quatre vierten cuatro चार',
  'fifth cinq fünften cinco पाँच',
  'sixth six sechsten seis छह',
  'seventh sept siebten siete सात',
  'eighth huit achten ocho आठ',
  'ninth neuf neunten nueve नौ',
  'tenth dix zehnten diez दस',
  'eleventh onze elften once ग्यारह',
  'twelfth douze zwölften doce बारह',
  'thirteenth treize dreizehnten trece तेरह',
  'fourteenth quatorze vierzehnten catorce चौदह',
  'fifteenth quinze fünfzehnten quince पंद्रह',
  'sixteenth seize sechzehnten dieciséis सोलह',
  'seventeenth dix_sept siebzehnten diecisiete सत्रह',
  'eighteenth dix_huit achtzehnten dieciocho अठारह',
  'nineteenth dix_neuf neunzehnten diecinueve उन्नीस',
  'twentieth vingt zwanzigsten veinte बीस',
  'twenty_first vingt_et_un einundzwanzigsten veintiuno इक्कीस',
  'twenty_second vingt_deux zweiundzwanzigsten veintidós बाईस',
  'twenty_third vingt_trois dreiundzwanzigsten veintitrés तेईस',
  'twenty_fourth vingt_quatre vierundzwanzigsten veinticuatro चौबीस',
  'twenty_fifth vingt_cinq fünfundzwanzigsten veinticinco पच्चीस',
  'twenty_sixth vingt_six sechsundzwanzigsten veintiséis छब्बीस',
  'twenty_seventh vingt_sept siebenundzwanzigsten veintisiete सत्ताईस',
  'twenty_eighth vingt_huit achtundzwanzigsten veintiocho अट्ठाईस',
  'twenty_ninth vingt_neuf neunundzwanzigsten veintinueve उनतीस',
  'thirtieth trente dreißigsten treinta तीस',
  'thirty_first trente_et_un einunddreißigsten treinta_y_uno इकतीस',
];

export const TENS_IN_WORDS: Vocabulary = {
  fr: 'quarante cinquante soixante vingts et_un et_onze',
  es: 'cuarenta cincuenta sesenta setenta ochenta noventa',
};

/** They make a date of the "3/5" that follows. */
export const BEFORE_A_DAY: Vocabulary = {
  en: 'on since until till dated date dob born due scheduled_for booked_for appt appointment',
  fr: 'le du au depuis date rdv',
  de: 'am vom bis seit zum den dem ab datum ed termin wiedervorstellung',
  es: 'el del al día fecha',
  hi: 'tarikh tareekh तारीख़ दिनांक दि तिथि',
  zh: '日期 于',
};

export const AFTER_A_DAY: Vocabulary = { hi: 'ko को', zh: '日 号 那天' };

/** They can follow a day that has no month, where a noun would make it a plain number. */
export const AFTER_A_LONE_DAY: Vocabulary = {
  en: 'and at i for to but so with is was of_this of_next of_last',
  fr: 'et à je j pour avec chez mais au prochain dernier',
  de: 'um und habe hatte bin war ist wieder zum zur beim',
  es: 'y a_las me con tengo tuve fui voy pero para de_este',
};

/** They make a date of a month that stands alone. */
export const BEFORE_A_MONTH: Vocabulary = {
  en: 'in since until till last next early late mid from during before after end_of back_in',
  fr: `en depuis début fin mi mois_de mois_d' dès`,
  de: 'im seit bis ab anfang mitte ende letzten nächsten vom',
  es: 'en desde hasta mes_de finales_de principios_de mediados_de pasado próximo',
  hi: 'pichle agle पिछले अगले',
};

export const AFTER_A_MONTH: Vocabulary = { hi: 'mein se tak में से तक महीने माह के की' };

export const BEFORE_A_BIRTH_DATE: Vocabulary = {
  en: 'born dob d.o.b birth birthday birthdate bday',
  fr: 'né née né(e) naissance ddn anniversaire anniv',
  de: 'geb geboren geburtsdatum geburtstag geb.-datum geb.-dat jahrgang jg',
  es: 'nací nació nacido nacida nacimiento nac f.n fn cumpleaños cumple',
  hi: 'janm janam janmdin janm_tithi जन्म जन्मतिथि जन्मदिन जन्म_तिथि जन्म_तारीख़',
  zh: '出生 生于 生日 出生日期 出生年月',
};

export const AFTER_A_BIRTH_DATE: Vocabulary = {
  en: 'is_my_birthday',
  de: 'geboren geburtstag',
  hi: 'ko_paida me_paida को_पैदा में_पैदा को_जन्म को_जन्मे में_जन्म',
  zh: '出生 生人 生的 生日',
};

export const FUTURE_WORDS: Vocabulary = {
  en: `will i'll we'll she'll he'll won't going_to next upcoming coming scheduled booked planned due
    is_on is_set are_on seeing starts starting`,
  fr: 'prochain prochaine prévu prévue programmé programmée vais aurai aura serai sera verrai dois',
  de: 'werde wird nächste nächsten nächster kommenden geplant soll muss ist_am steht',
  es: 'próximo próxima voy_a van_a será tendré iré veré programada programado prevista es_el toca operan',
  hi: `hoga hogi agla agli agle jana_hai karana_hai jaunga jaungi होगा होगी अगला अगली अगले जाना_है
    कराना_है करवाना_है होना_है होनी_है मिलना_है जाऊँगा जाऊँगी`,
  zh: '将 要 下次 下个 明年 打算 计划 准备 约了 约在 定在',
};

export const PAST_WORDS: Vocabulary = {
  en: `was were had did saw seen went got took began started stopped since last ago from missed
    showed said diagnosed admitted discharged done drawn`,
  fr: 'était avais avait eu été vu vue fait depuis dernier dernière commencé raté',
  de: 'war waren hatte wurde wurden seit letzten letzte letzter gehabt gemacht erfolgte verpasst',
  es: 'fue fui tuve tuvo tenía era estuve hice hicieron vio desde pasado pasada última empecé perdí',
  hi: 'tha thi hua hui gaya gayi pichle था थी थे हुआ हुई गया गई किया पिछले',
  zh: '去年 上次 上个 以来 已经 做了 做的 查的 去了 看了 过',
};

/** These point ahead unless the sentence is in the past. */
export const PLANS: Vocabulary = {
  en: 'appointment appt follow_up until till have_a have_an have_my have_surgery see',
  fr: `rendez_vous rdv jusqu'au revoir`,
  de: 'termin kontrolltermin arzttermin wiedervorstellung',
  es: 'cita tengo hasta',
  hi: 'ko_hai अपॉइंटमेंट को_है',
  zh: '预约 复诊',
};

/** They set the year that a date leaves out, by how far it is from this one. */
export const OTHER_YEARS: Record<number, Vocabulary> = {
  [-1]: {
    any: `last_year l'an_dernier l'année_dernière letztes_jahr letzten_jahres año_pasado pichle_saal पिछले_साल 去年`,
  },
  0: { any: 'this_year cette_année dieses_jahr dieses_jahres este_año is_saal इस_साल 今年' },
  1: {
    any: `next_year l'an_prochain l'année_prochaine nächstes_jahr próximo_año año_que_viene agle_saal अगले_साल 明年`,
  },
};

export const OTHER_MONTHS: Record<number, Vocabulary> = {
  [-1]: {
    any: 'last_month mois_dernier letzten_monat mes_pasado pichle_mahine पिछले_महीने 上月 上个月',
  },
  0: { any: 'this_month ce_mois diesen_monat este_mes is_mahine इस_महीने 本月 这个月' },
  1: {
    any: 'next_month mois_prochain nächsten_monat próximo_mes agle_mahine अगले_महीने 下月 下个月',
  },
};

/** They make a date of "2/14", but not of "7/10", which could be a score. */
export const BEFORE_A_LATE_DAY: Vocabulary = {
  en: 'from by before after through starting started stopped seen admitted discharged drawn done',
};

export const WEEKDAYS: Vocabulary = {
  en: 'monday tuesday wednesday thursday friday saturday sunday tue tues wed thu thur thurs fri',
  fr: 'lundi mardi mercredi jeudi vendredi samedi dimanche',
  de: 'montag dienstag mittwoch donnerstag freitag samstag sonntag',
  es: 'lunes martes miércoles jueves viernes sábado domingo',
};
