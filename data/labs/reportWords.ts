/** What reports call things, as patterns for text in lower case and without accents. */

/** A heading takes the first role that has one of its words: "Reference value" is a range. */
export const HEADING_WORDS = {
  previous: [
    'prev(?:ious)?|prior|(?:last|past|earlier) (?:results?|values?|test|year|visit)|^last$|histor[a-z]+',
    'ultimo (?:resultado|valor)|dernier resultat',
    'anter[a-z]*|antecedents?|preceden[a-z]+|previ[oa]s?|vor(?:wert|befund|ergebnis)[a-z]*|letzter',
    '上次|前次|上年|去年|历史|既往|पिछल[ाेी]|पूर्व',
  ],
  flag: [
    '(?<!result.*)(?:flags?|status)|interpreta[a-z]+|h/l|abn|indicator|alerta?|estado|bandera',
    'bewertung|beurteilung|tendenz|提示|标[记志识]|判[断定]|状态|^异常$|高低|स्थिति|संकेत',
  ],
  low: [
    '^(?:ref\\.? |valor )?(?:low|min(?:im[a-z]+)?)|lower|inferi[a-z]+|unter[a-z ]*grenze|^von$|下限|न्यूनतम',
  ],
  high: [
    '^(?:ref\\.? |valor )?(?:high|max(?:im[a-z]+)?)|upper|superi[a-z]+|ober[a-z ]*grenze|^bis$|上限|अधिकतम',
  ],
  target: ['optim[a-z]+|functional|target|goal|ideal|objecti[a-z]+|cible|ziel[a-z]*|目标|理想'],
  range: [
    '(?<!(?:in|of|within|outside)[ -])ranges?|ref(?!\\.? (?:by|no|dr|doc))|referen[cz][a-z]*',
    'interval[a-z]*|norm[a-z]*|limit(?:e?s)?|expected|usuelles?|richtwerte?|soll[a-z]*',
    '(?<!(?:dentro|fuera) del? |en )rangos?|v\\.? ?[rn]|参考|正常|标准值|范围|区间|संदर्भ|सामान्य|सीमा|रेंज',
  ],
  date: ['date|collected|datum|fecha|日期|时间|दिनांक|तिथि|तारीख'],
  method: ['method[a-z]*|techni[a-z]+|technology|metod[a-z]+|tecnica|verfahren|方法|仪器|विधि'],
  value: [
    'result[a-z]*|values?|observed|findings?|readings?|current|actual|latest|level|(?:in|of|within|outside)[ -]range',
    'valeurs?|[a-z]*ergebnis(?:se)?|(?:mess|ist)?werte?|befund|aktuell|valor(?:es)?|dentro|fuera|en rango',
    '结果|[测数验][定量]?值|परिणाम|नतीजा|मान|रिजल्ट',
  ],
  unit: [
    'units?|uom|unites?|[a-z]*einheit(?:en)?|einh|u\\.m|dim(?:ension)?|unidad(?:es)?|uds?|单位|इकाई|यूनिट|मात्रक',
  ],
  specimen: ['specimen|sample|material|echantillon|muestra|标本|样本|नमूना'],
  code: ['codes?|abbr[a-z]*|loinc|kurzel|codigo|clave|代[码号]|缩写|英文|简称|编码'],
  name: [
    'tests?|assays?|dosages?|name|analy[a-z]+|investigations?|param[a-z]+|components?|(?:bio)?markers?|description',
    'exam[a-z]*|items?|observation|libelle|untersuchung(?:en)?|bezeichnung|laborwerte?|bestimmung',
    'pruebas?|estudios?|analisis|analitos?|determinacion(?:es)?|magnitud',
    '项目|名称|指标|分析物|जा[ँं]च|परीक्षण|टेस्ट',
  ],
  other: [
    '^(?:s[lr]?\\.? ?)?n[or]\\.?$|^#$|^lab$|site|notes?|remarks?|comments?|trend|change|delta|graph',
    'commentaires?|bemerkung(?:en)?|kommentar|grafik|observaciones|序号?|编号|备?注|क्रम|टिप्पणी',
  ],
};

/** How a test was done. Such a line sits under a name and is no part of it. */
export const METHOD_WORDS = [
  ...HEADING_WORDS.method,
  '[a-z]+(?:metr(?:y|ic|ie|ique|ia|ico|isch)|assay|lumines[a-z]+)|en[zc][yi]mati[a-z]+|[ck]ineti[a-z]+',
  'e?clia|cmia|elisa|hplc|ise|ifcc|jaffe|hexo[kq]u?inas[ae]|imped[ae]n[a-z]+|法$',
];

/** What stands before a value in place of a name: "Result: 95", "soit 5,3 mmol/L". */
export const VALUE_LABELS = [
  '(?:your |current |observed |test |latest )?(?:result|value)s?|resultats?|soit|ou|valeur',
  'ergebnis|(?:mess|ihr )?wert|entspricht|(?:tu |su )?resultados?|valor(?: hallado| obtenido)?',
  '(?:检[验测查])?结果|परिणाम',
];

export const MALE_WORDS = [
  'm|males?|men|man|hommes?|masculino?|mann(?:er|lich)?|hombres?|varon(?:es)?|男性?|पुरुष',
];
export const FEMALE_WORDS = [
  'f|w|females?|wom[ae]n|femmes?|fem[ei]nino?|frau(?:en)?|weiblich|mujer(?:es)?|女性?|महिला|स्त्री',
];
export const SEX_LABELS = ['sex[eo]?|gender|genero|geschlecht|性别|लिंग'];

/** Titles that start another group of tests, and so end a urine or stool section. */
export const PANEL_WORDS = [
  'h(?:a?e|a)m[ao]t[oi][a-z]+|hemo(?:gram|stas)[a-z]*|(?:bio)?(?:chemistry|chimie|chemie)|bioquimica',
  '(?:serolog|immunolog|inmunolog|endo[ck]rin|hormon|coagula|lipid|t[hy]*i?roid|vitamin|ele[ck]trol)[a-z]*',
  'panel|profile?|function|cbc|bilan|ionogramme|perfil|gerinnung|schilddruse|leber|niere',
  '生化|功能|血脂|血糖|免疫|激素|电解质|प्रोफाइल',
];

/** Titles inside a urine or stool section. */
export const SUBSECTION_WORDS = [
  '(?:physi|fisic|chemical|chimique|chemisch|quimico|m[ia][ck]ros[ck]op|sediment|c[iy]tolog)[a-z]*',
  'dipstick|teststreifen|镜检|沉渣|干化学|理学|भौतिक|रासायनिक|सूक्ष्म',
];
