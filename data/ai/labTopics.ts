import type { BiomarkerGroup } from '../biomarkers/types';

/** Words for lab results as a whole. */
// prettier-ignore
export const LAB_WORDS = [
  'labs?', 'results?', 'blood ?(tests?|work)', 'bloods', 'biomarkers?',
  'analyses?', 'résultats?', 'bilan', 'prise de sang',
  'labor\\w*', 'blut(wert|test)\\w*', 'befunde?', 'ergebnis(se)?',
  'análisis', 'analíticas?', 'resultados?',
  'जाँच', 'रिपोर्ट', 'नतीज', 'लैब', 'टेस्ट',
  '化验', '验血', '体检', '检查', '报告',
];

// prettier-ignore
export const GROUP_WORDS: Record<BiomarkerGroup, string[]> = {
  metabolic: ['(pre)?diabet\\w+', 'glu[ck]os[ae]', 'sugar', 'glycémie', '\\w*zucker', 'azúcar', 'शुगर', 'मधुमेह', 'ग्लूकोज़', '血糖', '糖尿病'],
  lipids: ['ch?olesterol', 'cholesterin\\w*', 'lipid\\w*', 'blutfett\\w*', 'कोलेस्ट्रॉल', '胆固醇', '血脂'],
  bloodCount: ['ana?emi[ac]', 'anémie', 'anämie', 'blood count', 'cbc', 'nfs', 'blutbild', 'h[eé]mogram\\w+', 'एनीमिया', 'खून की कमी', '贫血', '血常规'],
  kidney: ['kidneys?', 'r[eé]nale?', 'reins', 'niere\\w*', 'riñ[oó]n(es)?', 'किडनी', 'गुर्द', '肾'],
  electrolytes: ['ele[ck]trol[iy]t\\w*', 'इलेक्ट्रोलाइट', '电解质'],
  liver: ['liver', 'foie', 'leber\\w*', 'hígado', 'hepati\\w+', 'लिवर', 'लीवर', '肝'],
  thyroid: ['\\w*thyroid\\w*', 'schilddrüse\\w*', '\\w*tiroid\\w+', 'थायर', '甲状腺', '甲功'],
  iron: ['iron', 'fer', 'eisen\\w*', 'hierro', 'ana?emi[ac]', 'anémie', 'anämie', 'आयरन', 'एनीमिया', '缺铁', '贫血'],
  vitamins: ['vitamin(s|es|as)', 'विटामिनों', '维生素(?! ?[a-z])'],
  inflammation: ['inflamm?a[tc]i[oó]n', 'entzündung\\w*', 'सूजन', '炎症'],
  heart: ['cardiac markers?', 'marqueurs cardiaques', 'herzwerte', 'marcadores cardíacos', '心肌'],
  clotting: ['clotting', 'coagula\\w+', '\\w*gerinnung\\w*', 'थक्क', '凝血'],
  hormones: ['hormon\\w*', 'हार्मोन', 'हॉर्मोन', '激素'],
  tumourMarkers: ['tumou?r ?markers?', 'marqueurs tumoraux', 'marcadores tumorales', 'prostat[ae]', 'प्रोस्टेट', '肿瘤标志', '前列腺'],
  urine: ['urin\\w*', 'orina', 'पेशाब', 'मूत्र', '尿常规', '尿检'],
};

/** The groups that a clinician commonly looks at for a complaint, by its journal tag. */
export const GROUPS_BY_TAG: Partial<Record<string, BiomarkerGroup[]>> = {
  tired: ['iron', 'thyroid', 'vitamins', 'bloodCount'],
  lowMood: ['thyroid', 'vitamins'],
  dizziness: ['iron', 'bloodCount', 'electrolytes', 'metabolic'],
  palpitations: ['thyroid', 'electrolytes', 'iron'],
  breathless: ['iron', 'bloodCount'],
  fever: ['inflammation', 'bloodCount'],
};
