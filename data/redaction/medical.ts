/** Medical words that could pass for names. They stay, since the answer depends on them. */
import type { Vocabulary } from './vocabulary';

/** Names that mean a condition, a sign or a method unless a title or a given name goes with them. */
export const EPONYMS = `achilles addison aldrete alport alzheimer apgar asperger babinski baker
  bankart barlow barr barré barrett barthel bartholin basedow bechterew becker behçet bell bence
  bethesda bichat biermer billroth bismuth blumberg bochdalek boerhaave bosniak bouchard bowen
  braden braxton breslow bricker bristol broca brudzinski brugada budd buerger burkitt calot
  castleman chagas charcot cheyne chiari churg chvostek clavien cockcroft colles conn coombs
  courvoisier cowden creutzfeldt crigler crohn cushing danlos descemet dieulafoy dindo doppler
  douglas down dressler duchenne dukes dupuytren ehlers eisenmenger epley epstein ewing fabry
  fallot fanconi felty finkelstein fogarty foley fontaine fournier framingham friedewald fuhrman
  gaucher gault gerota giemsa gilbert gitelman glasgow gleason goodpasture gougerot gram graves
  grocott guillain guyon hallpike hartmann hashimoto heberden heimlich henoch hicks hinchey
  hirschberg hirschsprung hodgkin holter homans horner horton hounsfield hunt huntington hürthle
  ishihara jakob jeghers jobe kaposi karnofsky kartagener kawasaki kegel kehr kernig kienböck
  kikuchi killip kirschner klatskin klinefelter kocher korsakoff krukenberg kussmaul lachman
  langerhans lasègue leiden leriche lewy leydig lichtenstein lisfranc littré lugol lyme lynch
  mallampati mallory mantoux marfan mcburney mcmurray meckel meibomio meigs ménière merkel
  meyerding mirizzi mobitz modic mohs mondor morgagni morton neelsen nikolsky nissen ogilvie
  ortolani osgood osler paget pancoast papanicolaou parkinson penrose perthes peutz peyronie
  pfannenstiel pfeiffer phalen pick pompe pott prader prinzmetal pugh quervain quincke rankin
  ranson raynaud redon reiter rett reye riedel ringer rinne romberg roux rovsing schatzki
  scheuermann schirmer schlatter schmorl schober schönlein schwann seldinger sertoli sézary
  sheehan sjögren snellen spurling stargardt sudeck takayasu tanner tenckhoff tenon tietze tinel
  tourette treitz trendelenburg trousseau tyndall valsalva vater verneuil virchow waldenström
  warthin wegener wenckebach wernicke westergren whipple widal willebrand wilms wirsung zenker
  ziehl zollinger`;

/** "Wilson disease", "Wells score". */
export const AFTER_AN_EPONYM: Vocabulary = {
  en: `disease syndrome disorder sign score scores scale criteria index test reflex maneuver
    manoeuvre palsy lymphoma sarcoma tumor tumour cyst ulcer fracture hernia neuroma esophagus
    oesophagus phenomenon classification stage staging grade class procedure protocol formula
    equation rule triad virus fever cell cells diet method risk coma study trial catheter stain
    ataxia anemia effect dystrophy contracture angina aphasia encephalopathy node nodes
    questionnaire wort technique repair incision tube drain inventory gland duct ligament lesion
    neuralgia pouch canal capsule membrane`,
  de: `syndrom krankheit test zeichen skala kriterien lymphom sarkom zyste fraktur klassifikation
    stadium operation katheter sonde drainage färbung versuch handgriff phänomen effekt positiv
    negativ typ grad tumor ödem neuralgie formel methode diät`,
  hi: 'रोग सिंड्रोम टेस्ट वायरस वटी चूर्ण काढ़ा',
  fr: 'positif négatif négative stade',
  es: 'positivo positiva negativo negativa tipo grado estadio modificado modificada',
};

/** "Morbus Wilson", "maladie de Still". */
export const BEFORE_AN_EPONYM: Vocabulary = {
  fr: `maladie syndrome signe score échelle test critères classification stade manœuvre kyste
    sonde thyroïdite lymphome indice formule intervention type phénomène névralgie œdème anémie
    paralysie fracture tumeur canal méthode technique opération coloration épreuve régime tendon
    sarcome ulcère protocole`,
  de: `morbus typ stadium operation op klassifikation ef gfr score formel methode technik plastik
    fraktur index`,
  es: `enfermedad signo escala índice prueba criterios clasificación estadio maniobra técnica
    tinción quiste tumor linfoma sarcoma células sonda catéter cápsula conducto glándula ligamento
    membrana espacio saco ángulo fascia asa método tipo mal úlcera tríada incisión intervención
    fenómeno síndrome tiroiditis neuralgia parálisis anemia edema fractura hernia divertículo
    esófago gangrena nódulo nódulos cuerpos cuerpo tricrómico operación procedimiento cirugía
    drenaje aguja pinza posición fórmula reflejo polígono ampolla esfínter trompa canal capa línea
    área lente tonómetro solución medio virus bacilo grado nivel dieta tendón carcinoma neuroma
    ataxia distrofia encefalopatía anillo colgajo plexo protocolo`,
  en: 'circle_of pouch_of sphincter_of ligament_of loop_of bundle_of angle_of foramen_of',
};

/** A letter after these is no initial. */
export const LETTERED: Vocabulary = {
  any: `vitamin vitamine vitamina vit hepatitis hépatite hep type typ tipo group groupe gruppe grupo
    stage stade stadium estadio grade grad grado class protein protéine proteína factor influenza
    strep child plan cystatin`,
};

export const BEFORE_A_MEDICINE: Vocabulary = {
  en: `take takes taking took prescribed dose_of mg_of mg started_on switched_to allergic_to
    using inject switch_from switched_from switch_to pill tab cap inj syp`,
  fr: 'prends prend prendre pris sous prescrit prends_du mg_de passe_de passer_de pilule',
  de: 'nehme nehme_ich nimmt pille',
  es: `tomo toma tomar tomando tomé recetó recetaron tratamiento_con mg_de cambio_de píldora
    anticonceptivo`,
};

/** The stems of generic drug names, and the endings of clinical words. */
export const MEDICAL_ENDINGS = `mab nib pril sartan olol dipine dipin dipino statin statine
  statina azole azol cillin cilline cilina mycin mycine micina oxacin oxacine oxacino cycline
  formin formine formina gliptin gliflozin tide tida azepam zolam oxetine oxetin pram triptan
  setron semide semid thiazide sone solone xaban parin parine parina profen profeno fenac coxib
  caine caína codone adol vir lukast terol tidine tadine rizine pentin thyroxine thyroxin tiroxina
  dronate itis osis iasis emia émie ämie uria urie pathy pathie patía ectomy tomie tomía tomy
  scopy scopie skopie scopia graphy graphie grafie grafía plasty plastie plastia plasia plasie
  algia algie penia pénie logy logie logía therapie terapia cyte cytes zyten citos globin globina
  globulin coccus bacter bacterium bacillus karzinom carcinoma nom noma डिपिन डिपाइन सार्टन
  स्टेटिन स्टैटिन ाज़ोल माइसिन सिलिन फॉर्मिन प्रिल ोलोल ग्लिप्टिन ॉक्सिन ाइटिस ग्राफ़ी स्कोपी
  doble double troponin troponine troponina hemoglobin hemoglobina haemoglobin immunoglobulin
  inmunoglobulina anfotericina amphotericin penicillin penicilina onda ondas onde wave linfocitos
  células lymphocytes cellules clase classe klasse virus serotipo facteur faktor apolipoprotein
  complex complejo metry metrie metría grama gramm gramme química chimie chemie stomy stomie
  stomía centesis centèse pexia rrafia rragia rrhagie rrhea rrhée rrea megaly megalie megalia
  trophy trophie trofia paresis parese paresia plegia plegie plasma myces monas ectasia ektasie
  blastoma sarcoma sarkom keratin queratina triaxona triaxone kacina penem cortison cortisona
  sterone sterona steron vastatina zepine zepina zapine zapina tiapine tiapina peridol faxine
  faxina`;

export const MEDICINES = `abilify actos adalat adderall adiro advair advil aldactone aleve allegra
  almax amaryl ambien anoro arava arcoxia aricept armour aspégic aspirin aspirina atarax ativan
  atrovent augmentin augmentine avastin azithral bactrim becosules beloc benadryl bepanthen betadine
  breo brilinta brufen buscapina buscopan calpol cardizem celebrex celexa cialis cipralex cipro
  clamoxyl claritin clexane clomid combiflam concerta concor cordarone coreg cosentyx coumadin
  coversyl cozaar crestor crocin cymbalta dafalgan daflon dalsy depakine depakote diamicron diflucan
  digene diovan doliprane dolo dulcolax dupixent ecosprin efferalgan effexor eliquis ellipta eltroxin
  enantyum enbrel entresto epipen euthyrox eutirox farxiga femara fiasp flagyl flomax flonase forxiga
  fosamax frenadol galvus gaviscon gelocatil glucophage glycomet humalog humira humulin ibu imitrex
  imodium inexium insulin insulina invokana janumet januvia jardiance kardégic keflex keppra keytruda
  klonopin kyleena lamictal lantus lasilix lasix levemir levothyrox levoxyl lexapro lexatin lexomil
  lipitor lithium lixiana lopressor lovenox lunesta lyrica macrobid marcumar medrol melatonin
  metamizol methotrexate miralax mirena moderna motrin mounjaro mucinex neurontin nexium nolotil
  norco norvasc novalgin novolog novorapid nurofen omez orfidal otezla ozempic pantocid pantozol
  paracetamol paxil paxlovid pepcid percocet pfizer plaquenil plavix pradaxa premarin previscan
  prilosec prolia protonix prozac remicade repatha rinvoq ritalin rivotril rybelsus saridon saxenda
  seretide seroquel sertralin sertralina sertraline shelcal sinemet singulair sintrom skyrizi smecta
  soma sonata spasfon spiriva stelara suboxone sudafed symbicort synthroid tahor tamiflu tardyferon
  tavor tegretol telma tempra thyronorm topamax toprol torem toujeo trajenta trankimazin trelegy
  tresiba trulicity tums tylenol valium valtrex ventolin ventoline viagra vicodin victoza vigantol
  voltaren voltarène vyvanse warfarin wegovy wellbutrin xanax xarelto xeloda xolair yaz zantac
  zepbound zestril zetia zithromax zocor zofran zoloft zyloric zyprexa zyrtec`;

export const MEDICAL_WORDS: Vocabulary = {
  any: `alt ast alp ggt ldl hdl tsh crp esr egfr gfr bun psa inr hrv rhr bmi ecg ekg eeg mri mrt
    irm tac ct pet cbc mcv mch rdw iga igg igm ige anca cea copd epoc gerd ibs pcos adhd hiv vih
    hpv uti cpap dexa rem covid sars hb rr bp keto paleo yoga pilates zumba cardio omega alfa
    alpha beta gamma delta anti aloe ginkgo ginseng senna arnica valeriana ashwagandha moringa
    chia quinoa kefir candida salmonella listeria giardia chlamydia klebsiella pseudomonas
    escherichia coli pylori aureus herpes zoster lupus angina aura aorta vena cava colon retina
    cornea tibia fibula ulna patella mamma fascia vertigo tinnitus rosacea alopecia apnea edema
    eczema asthma asma malaria dengue rubella diabetes mellitus ferritin albumin bilirubin
    cortisol biotin lipase amylase urea serum plasma zinc selen magnesium calcium max min oral
    nasal renal vital lateral distal basal shigella brucella bartonella legionella moraxella
    serratia yersinia borrelia rickettsia nocardia neisseria proteus haemophilus clostridium
    aspergillus leishmania treponema pneumocystis ulcus arteria nervus musculus ligamentum inj syp`,
  en: 'blood heart liver kidney sleep pain fever cough rash sugar iron pulse stroke cancer normal',
  de: 'fieber husten schnupfen zucker eisen puls leber niere lunge magen bauch rücken blut befund krebs becken mio',
  es: 'dolor fiebre tos sangre orina hierro mama alta',
  hi: `शुगर थायराइड थायरॉइड इंसुलिन मेटफॉर्मिन पैरासिटामोल विटामिन कैल्शियम आयरन हीमोग्लोबिन कोलेस्ट्रॉल डेंगू मलेरिया
    टाइफाइड कोरोना कोविड माइग्रेन अस्थमा दमा एनीमिया निमोनिया डायबिटीज़ मधुमेह कैंसर किडनी लिवर डोलो क्रोसिन
    एलर्जी प्रोटीन सीरम हर्निया पीलिया गठिया मिर्गी अश्वगंधा त्रिफला गिलोय`,
};

/** The ends of ordinary words. They tell a clinical term that no list has from a rare name. */
export const WORD_ENDINGS: Vocabulary = {
  en: `tion tions sion ment ments ness ings ity ities ical ous ive ives ular ary ory oid ated
    ized ised ase ases ide ides acial inal eal`,
  fr: 'tion tions ique iques aire aires ite ites ose ome ienne euse ement isme ase',
  es: `ción ciones sión miento dad ico ica icos icas ivo iva ivos ivas oso osa oma omas ismo ario
    aria ular ales ares oide encia ancia asa ina inas ato acial inal eal`,
  any: 'ae ium eum ensis',
};

/** Of the words around an eponym, those that a person is rarely said to own. */
export const NAMED_CONDITIONS: Vocabulary = {
  any: 'disease syndrome sign palsy maladie signe névralgie enfermedad síndrome signo',
};
