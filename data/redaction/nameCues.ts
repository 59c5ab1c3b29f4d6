/** The words around a name that give it away. Chinese has its own, in chinese.ts. */
import type { Vocabulary } from './vocabulary';

export const TITLES: Vocabulary = {
  en: 'dr drs mr mrs prof professor doctor',
  fr: 'docteur docteure professeur professeure monsieur madame mademoiselle mme mlle melle',
  de: `herr herrn frau doktor professorin dr_med mult_med dr_med_dent med_univ rer_nat dipl_med
    dipl_psych doz`,
  es: 'dra dres doctora sra srta señor señora señorita dña lcdo lcda profesor',
  hi: `shri shree smt shrimati sushri डॉ डा डाॅ डॉक्टर डाक्टर श्री श्रीमती श्रीमान सुश्री
    प्रो प्रोफेसर पंडित पं स्वामी वैद्य मिस्टर मिसेज उस्ताद मौलाना महात्मा आचार्य संत स्वर्गीय`,
};

/** Titles that are also units, abbreviations or everyday words. */
export const DOUBTFUL_TITLES: Vocabulary = {
  en: 'ms miss mx doc sir dame rev nurse',
  fr: 'm pr doc',
  de: 'hr fr mag prim oa doc',
  es: 'sr don doña lic doc',
  hi: 'sri ms miss',
};

export const DETERMINERS: Vocabulary = {
  en: 'the a an my our his your',
  fr: 'un une le la les des du mon ma mes',
  de: 'der die das dem den im am zum zur vom ein eine einen kein keine mein meine meiner seine seiner',
  es: 'un una unos unas los las del al mi mis',
};

/** Form fields that hold a name. They count when a colon or a column gap follows. */
export const NAME_LABELS: Vocabulary = {
  en: `name surname forename patient pt physician provider consultant attending surgeon clinician
    gp pcp pathologist radiologist author signed signature by next_of_kin contact guardian
    guarantor insured attn cc subscriber policyholder member caregiver witness anesthesiologist
    anaesthetist sonographer technologist prescriber referrer client name(s)`,
  fr: `nom prénom prénoms nom_de_naissance nom_d'usage nom_usuel nom_de_famille patiente médecin
    médecin_traitant prescripteur praticien opérateur chirurgien anesthésiste biologiste interne
    destinataire par personne_de_confiance assuré nom_marital nom_de_jeune_fille
    personne_à_prévenir correspondant radiologue demandeur signataire bénéficiaire patient(e)
    assuré(e) prénom(s)`,
  de: `vorname nachname familienname geburtsname patientenname patientin pat arzt ärztin hausarzt
    hausärztin operateur assistenz untersucher befunder einsender zuweiser versicherter
    ansprechpartner unterschrift behandler anästhesist überweiser betreuer notfallkontakt
    angehörige patient/in versicherte/r`,
  es: `nombre nombres apellido apellidos nombre_completo apellido_paterno apellido_materno
    paciente médico médica facultativo responsable responsable_clínico solicitante peticionario
    tratante remitente cirujano por firmado firma fdo tutor acompañante titular contacto elaboró
    revisó validó derechohabiente asegurado anestesista anestesiólogo ayudante enfermera testigo
    usuario usuaria nombre(s)`,
  hi: 'naam नाम मरीज़ रोगी चिकित्सक हस्ताक्षर अभिभावक पिता पति माता पत्नी परिजन संरक्षक',
};

/** "Drug name:" and "Nom du test :" name no person. */
export const NAMED_THINGS: Vocabulary = {
  en: 'drug medication medicine test brand generic product vaccine procedure file panel',
  hi: 'दवा_का जाँच_का टेस्ट_का बीमारी_का dawa_ka dawai_ka test_ka',
};

/** A name follows these for certain. */
export const INTRODUCTIONS: Vocabulary = {
  en: `my_name_is my_name's her_name_is his_name_is last_name_is first_name_is surname_is
    maiden_name_is patient_name s/o d/o under_the_name goes_by`,
  fr: `m'appelle mon_nom_est mon_prénom_est me_nomme prénommé prénommée soussigné soussignée
    au_nom_de`,
  de: 'ich_heiße mein_name_ist gez auf_den_namen',
  es: 'me_llamo mi_nombre_es me_apellido mi_apellido_es fdo a_nombre_de',
  hi: `mera_naam mera_nam uska_naam unka_naam मेरा_नाम उसका_नाम उनका_नाम अपना_नाम भवदीय भवदीया
    प्रार्थी`,
};

/** Carers, roles and greetings: a name often follows. */
export const PERSON_CUES: Vocabulary = {
  en: `baby kid child toddler boy girl twin patient pt male female man woman gp therapist physio
    pharmacist midwife dietitian dentist surgeon cardiologist endocrinologist oncologist
    neurologist coach trainer carer caregiver named name_is i'm im i_am this_is call_me dear hi
    hello hey thanks regards sincerely cheers signed seen_by referred_by signed_by spoke_to
    talked_to endo gyno obgyn derm rheum psychiatrist psychologist counsellor counselor
    chiropractor osteopath nutritionist receptionist manager told tell ask asked texted chemist
    me_and`,
  fr: `bébé enfant patient patiente médecin généraliste infirmier infirmière kiné pharmacien
    pharmacienne cardiologue gynéco gynécologue interne confrère née s'appelle nommé nommée
    je_suis moi_c'est ici cher chère bonjour salut merci cordialement confraternellement signé
    ostéo dermato endocrino psy dentiste sage_femme diététicienne bises bisous amitiés`,
  de: `baby kind patient patienten patientin pat hausarzt hausärztin arzt ärztin oberarzt
    oberärztin chefarzt hebamme pfleger therapeutin heißt namens ich_bin hier_ist liebe lieber
    hallo danke gruß grüße grüßen lg vg mfg physio therapeut apotheker apothekerin zahnarzt
    zahnärztin frauenärztin kardiologe kardiologin betreuer betreuerin`,
  es: `mujer jefe bebé niño niña paciente médico médica enfermero enfermera matrona fisio
    cardiólogo cardióloga endocrino se_llama llamado llamada soy estimado estimada querido querida
    hola gracias saludos saludo atentamente atte firmado endocrina ginecóloga ginecólogo psicóloga
    psicólogo nutrióloga nutricionista dentista pediatra cuidadora farmacéutica abrazo besos`,
  hi: `naam main namaste मरीज़ रोगी नर्स नाम मैं नमस्ते प्रिय धन्यवाद मंत्री प्रधानमंत्री
    मुख्यमंत्री राष्ट्रपति अध्यक्ष सचिव अधिकारी नेता निदेशक लेखक कवि गुरु राजा रानी बाबा न्यायाधीश
    वकील विधायक सांसद प्रवक्ता अभिनेता अभिनेत्री गायक खिलाड़ी कप्तान पत्रकार शिक्षक राज्यपाल
    आयुक्त अधीक्षक प्रबंधक सरपंच chemist`,
};

/** What people do and things don't, and the honorifics and degrees that follow a name. */
export const AFTER_A_PERSON: Vocabulary = {
  en: `wants prescribed ordered called noticed recommended referred lives takes saw_me was_born
    is_from died dob md rn np phd mbbs frcp jr drove_me gave_me took_me`,
  fr: `trouve veut m'a_prescrit a_prescrit m'a_conseillé habite prend a_de_la né_le née_le`,
  de: 'findet wohnt nimmt empfahl geb geboren',
  es: 'quiere me_recetó me_mandó vive toma nació',
  hi: `sahab saheb sir bhai didi ne ko_pata जी साहब साहिब ने जन्म का_जन्म का_कहना उम्र आयु पुत्र
    पुत्री uncle aunty madam अंकल आंटी मैडम`,
};

/** They follow the subject of a sentence, be it a person or a thing. */
export const AFTER_A_SUBJECT: Vocabulary = {
  en: 'is has was had got gets needs keeps who and_i',
  fr: `a est avait fait qui et_moi m'a`,
  de: 'hat ist hatte war und_ich will',
  es: 'tiene tuvo está lleva y_yo me',
  hi: 'ko ka ki ke को का की के',
};

/** They join the parts of a name. */
export const PARTICLES: Vocabulary = {
  any: `de del della des la las los le du da dos di van von der ter al el bin ibn zur d l i den
    dem ten ma`,
};

export const SURNAME_ENDINGS: Vocabulary = {
  any: `sson sen dottir ov ova ev eva sky ski ska cki cka wicz czyk enko chuk vich ovic evic escu
    poulos akis yan oglu zadeh elli etti ucci mann meier meyer berg berger stein inen moto mura
    yama shita kawa zawa guchi wala swamy krishnan hauser huber bauer hofer maier mayer qvist
    strom ndez guez`,
};

/** They end a name on a letterhead or under a signature. */
export const NOT_NAMES: Vocabulary = {
  en: `department dept hospital clinic center centre university medical health date age sex gender
    phone tel fax email address id mrn ssn nhs unknown none self monday tuesday wednesday thursday
    friday saturday sunday january february september october november december today yesterday
    tomorrow christmas easter ok okay pls plz thx lol btw idk appt app apple fitbit garmin oura whoop
    samsung google iphone android dexcom nadilo`,
  fr: `service hôpital hospitalier universitaire praticien clinique chu chef cadre secrétariat
    secrétaire assistant assistante dossier adresse téléphone sexe ipp consœur lundi mardi
    mercredi jeudi vendredi samedi dimanche rdv stp svp née`,
  de: `abteilung klinik klinikum praxis station facharzt fachärztin assistenzarzt assistenzärztin
    stationsarzt stationsärztin chefärztin direktor leiter leitender kolleginnen oa med univ priv datum
    telefon montag dienstag mittwoch donnerstag freitag samstag sonntag`,
  es: `servicio unidad sección departamento clínica centro complejo fundación instituto
    universitario calle avda avenida ctra paseo edad sexo fecha domicilio dirección correo
    teléfono nhc dni nºcol colegiado adjunto residente varón lunes martes miércoles jueves viernes
    sábado complexo hospitalario urgencias consultas`,
  hi: 'abha aadhaar uhid दिनांक निवासी आयु लिंग मोबाइल',
};

/** Family and friends: a name follows even more often. */
export const RELATIVES: Vocabulary = {
  en: `wife husband partner spouse son daughter mother mom mum father dad brother sister aunt
    auntie uncle cousin niece nephew grandma grandpa grandmother grandfather granny grandson
    granddaughter in_law friend boyfriend girlfriend fiance fiancee neighbor neighbour boss
    colleague coworker roommate hubby gf bf sis bro nan nana grandad stepson stepdaughter stepmom
    stepdad flatmate housemate buddy mate`,
  fr: `femme mari époux épouse conjoint conjointe compagne compagnon fils fille mère maman père
    papa frère sœur tante oncle cousin cousine nièce neveu mamie papi ami amie copain copine
    voisin voisine collègue papy tata tonton coloc pote`,
  de: `mann ehemann ehefrau partner partnerin sohn tochter mutter mama vater papa bruder
    schwester tante onkel cousin cousine nichte neffe oma opa enkel enkelin schwiegermutter
    schwager freund freundin nachbar nachbarin chef chefin kollege kollegen kollegin
    schwiegervater schwiegersohn schwiegertochter schwägerin lebensgefährte lebensgefährtin
    mitbewohner mitbewohnerin kumpel`,
  es: `esposa esposo marido pareja hijo hija madre mamá padre papá hermano hermana tío tía primo
    prima sobrino sobrina abuelo abuela nieto nieta suegro suegra cuñado cuñada amigo amiga novio
    novia vecino vecina jefa compañero compañera yerno nuera comadre compadre abuelita abuelito`,
  hi: `patni pati biwi beta bete beti maa mummy papa pitaji bhai bhaiya behen behan bahan didi
    chacha chachi mama mami mausi bua dada dadi nana nani saas sasur bhabhi bahu dost saheli
    padosi devar nanad jiju bhatija bhatiji pota poti पत्नी पति बीवी बेटा बेटे बेटी पुत्र पुत्री
    माँ माता मम्मी पापा पिता पिताजी भाई भैया बहन दीदी चाचा चाची मामा मामी मौसी बुआ दादा दादी नाना
    नानी सास ससुर भाभी बहू पोता पोती दोस्त मित्र सहेली पड़ोसी देवर ननद जीजा दामाद भतीजा भतीजे
    भतीजी भांजा भांजी पोते पड़ोसन माताजी बिटिया`,
};

/** They end a letter, above its signature. */
export const CLOSINGS: Vocabulary = {
  any: `sincerely faithfully regards wishes cordialement confraternellement salutations
    distinguées grüßen grüße gruß hochachtungsvoll atentamente cordialmente saludo saludos`,
};

/** They stand under or beside a signature. */
export const ROLES: Vocabulary = {
  en: `consultant registrar attending resident physician surgeon specialist nurse
    general_practitioner secretary`,
  fr: `interne externe praticien chef_de médecin chirurgien infirmière infirmier sage_femme cadre
    secrétaire`,
  de: `chefarzt chefärztin oberarzt oberärztin assistenzarzt assistenzärztin stationsarzt
    stationsärztin facharzt fachärztin direktor direktorin`,
  es: `médico médica residente adjunto adjunta especialista facultativo jefe_de jefa_de enfermera
    enfermero colegiado colegiada`,
};

/** They follow the number in an age. */
export const AGE_WORDS: Vocabulary = {
  any: 'yo y/o years_old year_old ans jahre_alt j años साल_की वर्षीय',
};

export const AND: Vocabulary = {
  any: 'and et und y aur और',
};

/** What only people do. Before these, even an unknown word in lower case is a name. */
export const SPEECH: Vocabulary = {
  en: `said says told tells thinks thought asked asks suggested phoned texted emailed wrote
    mentioned rang reckons reminded insists messaged`,
  fr: `dit a_dit m'a_dit me_dit pense`,
  de: 'sagt sagte meint meinte denkt glaubt fragt',
  es: 'dice dijo me_dijo me_dice cree piensa opina',
  hi: `ji ne_kaha ne_bola ne_bataya kehti kehta kehte bolti bolta keh_rahi keh_raha bol_rahi
    bol_raha कहती कहता बोली बोला बोले कह_रही कह_रहा keh_rahe bol_rahe कह_रहे`,
};

/** Things follow these as often as people do, so they only back up a listed name. */
export const COMPANY: Vocabulary = {
  en: `with w its it's`,
  fr: `avec chez c'est`,
  de: 'mit bei laut',
  es: 'con',
  hi: 'aur',
};

/** "La consulta de García" is a person's, where "la maniobra de García" is named after one. */
export const BELONGINGS: Vocabulary = {
  fr: `avis cabinet compte courrier dossier équipe lettre mail message nom numéro ordonnance part
    réponse résultats secrétaire service`,
  es: `agenda carta casa consulta correo equipo informe mensaje nombre opinión parte receta
    resultados secretaria teléfono`,
};
