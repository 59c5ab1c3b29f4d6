/** Words in the names of tests, in lower case and without accents. */

const words = (...lines: string[]): string[] => lines.join(' ').split(' ');

/** Each line's words count as its first, so that an alias needn't be listed in every combination. */
export const SYNONYMS = [
  'total totale totales totaux tot gesamt ges gesamtes कुल टोटल',
  'free libre libres frei freies freie freier फ्री मुक्त',
  'ratio rapport quotient cociente relacion razon verhaltnis अनुपात',
  'anti antibody antibodies autoantibodies ab anticorps ac antikorper ak anticuerpos एंटीबॉडी एंटी',
  'direct directe directa directo direkt direktes डायरेक्ट प्रत्यक्ष',
  'indirect indirecte indirecta indirekt indirektes इनडायरेक्ट अप्रत्यक्ष',
  'vitamin vitamine vitamina vit विटामिन',
  'cholesterol cholesterin colesterol chol कोलेस्ट्रॉल कोलेस्ट्रोल कोलेस्टेरॉल',
  'hemoglobin haemoglobin hemoglobine hemoglobina हीमोग्लोबिन हिमोग्लोबिन',
  'creatinine creatinin kreatinin creatinina creat crea krea क्रिएटिनिन क्रिएटिनाइन क्रेटिनिन',
  'albumin albumine albumina एल्ब्यूमिन एल्बुमिन',
  'glucose glukose glucosa ग्लूकोज',
  'bilirubin bilirubine bilirrubina bili बिलीरुबिन बिलिरुबिन',
  'protein proteins proteine proteines proteina proteinas eiweiss प्रोटीन',
  'globulin globulins globuline globulines globulina globulinas ग्लोब्युलिन ग्लोबुलिन',
  'cell cells',
  'blood bld sang blut sangre रक्त ब्लड',
  'alpha alfa α',
  'beta β',
  'gamma γ',
].map((line) => words(line));

/** These say nothing about which biomarker is meant. */
export const FILLER_WORDS = words(
  // Small words
  'of in or and the with using selon de du des la le en el del im der में का की के',
  // Blood in its forms
  'serum ser plasma plas whole venous arterial capillary sanguin sanguine serique seriques',
  'plasmatique veineux vollblut venos edta naf suero serico serica sericos सीरम',
  // Measuring
  'level levels lvl test value result concentration quantitative quant measured assay',
  'taux dosage wert spiegel nivel niveles determinacion स्तर जांच जाँच टेस्ट',
  // Counts and shares, which the unit tells apart
  'count counts absolute abs percent percentage relative rel numeration nombre absolu absolus',
  'absolut relativ anzahl recuento conteo absoluto absolutos porcentaje गणना संख्या काउंट प्रतिशत',
  // Methods
  'calc calculated calculation calcule calculee berechnet calculado auto automated manual method',
  'hplc clia eclia cmia elisa ise ifcc ngsp dcct enzymatic enzymatique enzymatisch jaffe',
  'hexokinase photometry immunoassay ia lc ms',
);

/** The same, for Chinese, where they are part of a longer run of characters. */
export const CHINESE_FILLERS = words(
  '血清 血浆 全血 测定 检测 定量 定性 绝对值 绝对数 计数 总数 数目 百分比 百分数 百分率 比率 比例',
);

/** In brackets after a known name, these make it another test: "Testosterone (bioavailable)". */
export const QUALIFIERS = words(
  'free direct indirect ratio anti index non bioavailable bound binding unsaturated reverse uptake',
  'ionized ionised corrected adjusted active oxidized oxidised small particle particles remnant',
  'red rbc erythrocyte erythrocytes erythrocytaire fetal bone pancreatic isoenzyme fraction mb',
  'atypical reactive immature band bands nucleated clearance receptor igg igm iga ige',
  'african black cystatin',
  'post after pp postprandial apres nach tras stimulated 餐后 游离',
);
