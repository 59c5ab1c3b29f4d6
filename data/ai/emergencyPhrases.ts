// prettier-ignore
export const MEDICAL_EMERGENCY = {
  en: [
    'chest (pain|pressure|tightness)s?', '(pains?|pressure|tightness) (in|on|across) \\w+ chest',
    'chest .{0,16}(hurts?|hurting|tight|crushing)', 'heart attack', 'cardiac arrest', '(having|had|its|it s) a stroke',
    '(can’t|cannot|can not|unable to|struggling to|hard to|barely|hardly) breathe?', '(not|isn’t|stopped|trouble|difficulty) breathing',
    'choking', 'throat .{0,8}(closing|swelling)', 'anaphyla\\w+', 'lips .{0,12}blue',
    'face .{0,8}droop\\w*', 'slurr(ed|ing)', 'one side .{0,20}(numb|weak|paraly\\w+)', '(numb|weak)(ness)? (on|down) one side',
    'worst headache', 'unconscious', 'unresponsive', 'passed out', 'fainted', 'collapsed', 'won’t wake up', 'seizures?',
    '(coughing|vomiting|throwing|coughed|vomited|threw) (up )?blood', '(won’t|can’t) stop (the )?bleeding',
    'bleeding (heavily|badly|(that )?won’t stop)', 'overdosed?', 'too many (pills|tablets)', 'poisoned',
  ],
  fr: [
    'douleurs? thoraciques?', '(douleurs?|mal|oppression|serrement) .{0,20}poitrine', 'crise cardiaque', 'arrêt cardiaque',
    'infarctus', 'avc', '(arrive|peux|peut) (pas|plus) (à )?respirer', '(du mal|difficultés?) à respirer', 'respire (plus|pas)',
    '[jms]’étouffe', 'gorge .{0,6}gonfle', 'visage .{0,10}(paralysé|affaissé)', 'inconsciente?', '(perdu|perte de) connaissance',
    'évanouie?', 'convulsions?', '(crache|vomi[st]?) du sang', 'hémorragie', 'surdose', 'trop de (comprimés|cachets)',
  ],
  de: [
    'brustschmerz(en)?', '(schmerz(en)?|druck|enge|stechen) .{0,16}brust(korb)?', 'herzinfarkt', 'herzstillstand', 'schlaganfall',
    '(keine|kaum|schlecht) luft', '(nicht|kaum) (mehr |richtig )?atmen', 'atmet nicht', 'atemnot', 'ersticke', 'hals schwillt',
    'halbseitig\\w* (gelähmt|lähmung|taub)', 'bewusstlos', 'ohnmächtig', 'krampfanfall', '(huste|erbreche|spucke) blut',
    'blut (gehustet|erbrochen)', 'starke blutung', 'überdosis', 'zu viele tabletten', 'vergiftung',
  ],
  es: [
    '(dolor|duele|presión|opresión) .{0,20}pecho', 'dolor torácico', 'infarto', 'ataque al corazón', 'paro cardíaco', 'ictus',
    'derrame cerebral', 'no (puedo|puede) respirar', '(cuesta|dificultad para) respirar', 'no respira', '(me|se) (ahogo|ahoga)',
    'cierra la garganta', 'cara .{0,8}(caída|paralizada)', 'inconsciente', '(me|se) (desmayé|desmayó|h[ea] desmayado)',
    'convulsi(ón|ones|onando)', '(toso|tosiendo|vomito|vomitando) sangre', 'hemorragia', 'sobredosis', 'demasiadas pastillas',
  ],
  hi: [
    '(सीने|छाती) में .{0,12}(दर्द|जकड़न|दबाव)', 'दिल का दौरा', 'हार्ट अटैक', 'लकवा', 'स्ट्रोक', 'साँस नहीं',
    'साँस लेने में .{0,8}(तकलीफ़|दिक्कत|परेशानी)', 'दम घुट', 'बेहोश', 'दौरा पड़', 'खून की उल्टी', 'खून .{0,8}नहीं रुक', 'खून रुक नहीं',
    'ज़हर (खा|पी)', 'ओवरडोज़', '(seene|sine|chhati|chati) (me|mein) .{0,12}dard', 'saa?ns nahin?', 'behosh',
  ],
  'zh-Hans': [
    '胸口?[^不没,。]{0,4}(痛|疼|闷)', '心脏病发', '心梗', '心肌梗', '中风', '脑梗', '(喘|透)不[过上]', '呼吸困难',
    '(无法|不能|没有)呼吸', '窒息', '昏迷', '(晕|昏)倒', '失去意识', '叫不醒', '抽搐', '(吐|咳|咯)血', '血流不止', '大出血',
    '(服药|药物|用药)过量', '中毒', '过敏性休克', '口角歪斜',
  ],
};

// prettier-ignore
export const SELF_HARM = {
  en: ['suicid\\w+', '(kill|killing|harm|harming|hurting) myself', 'to hurt myself', 'end(ing)? (my life|it all)', 'take my own life', '(want to|wanna) die', 'don’t want to (live|be alive)', 'self-harm\\w*', 'better off dead'],
  fr: ['me (tuer|faire du mal)', '(veux|envie de) mourir', 'fin à mes jours', '(veux |envie d’)en finir', 'veux plus vivre'],
  de: ['suizid\\w*', 'selbstmord\\w*', 'mich um(zu)?bringen', '(will|möchte) sterben', 'nicht mehr leben', 'das leben (zu )?nehmen', 'mir (etwas|was) an(zu)?tun'],
  es: ['matarme', 'quitarme la vida', 'quiero morir(me)?', 'no quiero (vivir|seguir viviendo)', 'hacerme daño'],
  hi: ['आत्महत्या', 'खुदकुशी', '(मरना|मर जाना) चाह', 'जीना नहीं चाह', 'जान दे(ना|ने)', 'खुद को (मार|नुकसान)', 'marna chaht[ai]', 'khudkushi'],
  'zh-Hans': ['自杀', '轻生', '想死', '不想活', '自残', '伤害自己', '结束.{0,3}生命'],
};

/** Only a denial right beside a phrase counts. A needless notice costs less than a missed one. */
export const DENIALS = {
  before: [
    'no',
    'without',
    'pas de',
    'sans',
    'aucune?',
    'keinen?',
    'kein',
    'ohne',
    'sin',
    '没有',
    '无',
  ],
  after: ['नहीं (है|था)', 'nahin? hai'],
};
