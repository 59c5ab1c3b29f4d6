import type { Vocabulary } from './vocabulary';

export const ID_LABELS: Vocabulary = {
  en: `id identifier mrn ssn social_security nhs nino national_insurance medicare medicaid insurance
    policy member plan account acct record chart case claim reference ref accession specimen
    encounter licence license passport card iban npi dea gmc serial plate`,
  fr: `identifiant ipp nda nir ins nip sécu sécurité_sociale dossier séjour matricule adhérent mutuelle
    rpps adeli finess siret passeport référence carte_vitale`,
  de: `fallnummer fallnr fall fallzahl patientennummer versichertennummer versicherungsnummer
    versicherten kvnr svnr sv piz aufnahmenummer auftragsnummer auftrag aktenzeichen az lanr bsnr
    ausweis personalausweis kennzeichen`,
  es: `dni nie nif curp rfc nss nass nuss naf nhc hc cip cipa sip tis nuhsa imss ine historia
    historia_clínica seguridad_social afiliación episodio expediente folio póliza colegiado colegiada
    nºcol col cédula cédula_profesional tarjeta tarjeta_sanitaria pasaporte`,
  hi: `aadhaar aadhar adhar pan abha uhid ipd opd reg आधार पैन आभा पंजीकरण पॉलिसी आईडी क्रमांक
    पंजीयन क्र`,
  zh: `身份证 证件 护照 医保卡 社保卡 就诊卡 卡号 病历号 病案号 住院号 门诊号 编号 单号 条码 标本号 样本号
    体检号 登记号 检查号 账号 工号 床号 尾号 微信 qq`,
};

/** Where in a hospital someone lies. Even a short number after these is hidden. */
export const WARD_LABELS: Vocabulary = {
  en: 'ward bed_no room_no bed:',
  fr: 'chambre',
  de: 'station intensivstation zimmer zi',
  es: 'habitación cama:',
  hi: 'वार्ड',
  zh: '床号',
};

/** "Number", which labels a long enough one on its own. */
export const NUMBER_WORDS: Vocabulary = {
  any: 'number num no n° nr nummer numéro संख्या नंबर नं 号码 号',
};

export const PHONE_LABELS: Vocabulary = {
  en: 'phone telephone tel ph mobile mob cell fax pager whatsapp call call_me text_me ext',
  fr: 'portable poste joignable',
  de: 'telefon telefonnummer telefax handy mobil durchwahl rufnummer',
  es: 'teléfono telf tfno tlf móvil celular cel',
  hi: 'फ़ोन मोबाइल दूरभाष',
  zh: '电话 手机 传真 座机 分机 联系方式',
};

/** What a medicine is measured in. */
export const DOSE_UNITS: Vocabulary = {
  any: 'mg mcg µg ug ml iu ui ie i.e meq',
  en: 'unit units tablet tablets tab tabs pill pills capsule capsules drops puff puffs dose doses',
  fr: 'unités comprimé comprimés cp cachet cachets gélule gélules gouttes sachet',
  de: 'einheiten tablette tabletten tbl kapsel kapseln tropfen hub',
  es: 'unidades comprimido comprimidos pastilla pastillas tableta cápsula gotas dosis',
  hi: 'goli गोली गोलियाँ यूनिट मिलीग्राम एमजी',
  zh: '毫克 微克 毫升 单位 片 粒',
};

export const OTHER_UNITS: Vocabulary = {
  any: 'kg ng pg dl mmol µmol umol nmol pmol miu mui mmhg bpm kcal cm mm km cumm µl ul mm3 min',
  en: `steps calories cells copies lbs cup cups tsp teaspoon inch mile miles hour hours minutes days
    nights weeks months years times of_a of_the of_my percent dollars`,
  fr: 'pas cellules heure heures jours semaines mois ans fois euros verre',
  de: 'schritte schritten kalorien zellen stunde stunden minuten tag tage tagen wochen monate jahre mal euro uhr',
  es: 'pasos calorías células copias hora horas minutos días semanas meses años veces por_ciento',
  hi: 'kadam din ghante baar कदम कैलोरी दिन घंटे बार साल',
  zh: '步 千卡 个 次 天 小时 分 元',
};

/** Measures whose values look like dates or like long numbers. */
export const MEASURES: Vocabulary = {
  en: `platelet platelets plt wbc rbc count viral_load hcg steps pain score bp pressure glucose sugar
    readings titer titre ratio vision acuity apgar gcs mmse moca strength grade murmur`,
  fr: 'plaquettes leucocytes hématies globules_rouges charge_virale douleur eva tension ta glycémie acuité',
  de: 'thrombozyten leukozyten erythrozyten viruslast schmerz schmerzen nrs vas rr blutdruck visus lk',
  es: 'plaquetas leucocitos hematíes eritrocitos carga_viral dolor presión glucosa agudeza soplo título',
  hi: 'dard प्लेटलेट प्लेटलेट्स दर्द बीपी शुगर',
  zh: '血小板 白细胞 红细胞 载量 疼痛 血压 血糖 评分',
};
