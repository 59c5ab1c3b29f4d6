import type { Vocabulary } from './vocabulary';

/** They follow a street's name: "Baker Street". */
export const STREET_AFTER_NAME: Vocabulary = {
  en: 'street road rd avenue ave boulevard blvd lane ln terrace crescent parkway pkwy highway hwy',
  de: 'straße str gasse allee chaussee',
  hi: `marg nagar colony vihar enclave chowk bagh layout mohalla bazar apartments niwas मार्ग नगर
    रोड कॉलोनी कालोनी विहार चौक बाग़ एन्क्लेव अपार्टमेंट सोसाइटी puram ganj kunj टाउन पुरम गंज
    कुंज लाइंस`,
  any: 'utca sokak caddesi',
};

/** The same, for words that mean a street only with a capital and a house number. */
export const DOUBTFUL_STREET_AFTER_NAME: Vocabulary = {
  en: `st drive dr way court ct place pl close square sq circle cir trail row grove gardens park hill
    hills heights mews walk green view ridge loop pike plaza alley crossing cove creek point
    junction harbor manor estate estates meadows springs valley village parade quay wharf rise`,
  de: 'weg platz ring damm ufer markt',
};

/** They come before a street's name: "rue Pasteur". */
export const STREET_BEFORE_NAME: Vocabulary = {
  fr: 'rue avenue av bd bld boulevard impasse quai faubourg lieu_dit lotissement esplanade',
  es: `calle avenida avda avd avinguda paseo pº passeig plaza pza plaça carretera ctra crta
    carrer rambla travesía glorieta urbanización urb calzada calz colonia fraccionamiento callejón
    pasaje polígono bulevar gran_vía prolongación blvd camí paraje`,
  any: 'rua praça travessa viale piazza vicolo strada ul ulica',
};

export const DOUBTFUL_STREET_BEFORE_NAME: Vocabulary = {
  fr: 'place allée chemin route cours square passage résidence cité villa hameau voie r',
  de: 'straße platz',
  es: 'camino ronda vía privada cerrada circuito carrera barrio pl col',
  any: 'corso largo',
};

/** The ends of street names that are written as one word: "Hauptstraße". */
export const STREET_ENDINGS: Vocabulary = {
  de: 'straße str gasse allee weg platz damm ufer ring steig pfad graben chaussee promenade',
  any: 'straat laan gracht vej gatan vägen veien vegen katu',
};

/** With a number, each is part of an address on its own. */
export const DWELLINGS: Vocabulary = {
  en: 'apt apartment suite flat_no po_box p.o._box psc house_no h.no plot_no',
  fr: 'appartement bâtiment boîte_postale cedex appt',
  de: 'postfach hausnummer',
  es: 'apartado apartado_de_correos apdo depto dpto',
  hi: 'sector gali makan सेक्टर मकान फ़्लैट प्लॉट गली',
};

/** These only carry on an address. */
export const ADDRESS_PARTS: Vocabulary = {
  en: 'flat unit ste floor fl building bldg block room box plot phase cross main near opp no number',
  fr: 'appt bis ter étage bât escalier esc n',
  de: 'og stock top stiege nr',
  es: `piso planta puerta pta portal bloque escalera int interior km num número s col cp mz lote
    sur norte oriente poniente lt manzana edificio edif casa fracc`,
  hi: 'नंबर नं संख्या ब्लॉक फेज़ नई ज़िला पिन east west',
};

/** They end an address: "3º izquierda". */
export const DOORS: Vocabulary = { es: 'bajo ático izq izda izqda izquierda dcha derecha sn' };

export const ADDRESS_LABELS: Vocabulary = {
  en: 'address addr residence',
  fr: 'adresse domicile',
  de: 'anschrift wohnadresse straße',
  es: 'dirección domicilio dirección_postal domicilio_particular',
  hi: 'पता निवास',
};

/** An address or a town follows. */
export const RESIDENCE_CUES: Vocabulary = {
  en: `live_at lives_at living_at live_on lives_on live_in lives_in living_in resides_at residing_at
    resides_in residing_in resident_of address_is located_at moved_to born_in i'm_from`,
  fr: `habite habite_à habite_au vis_à vit_à demeurant demeurant_à demeurant_au domicilié_à
    domiciliée_à domicilié_au domiciliée_au réside_à résidant_à résidant_au adresse_est`,
  de: 'wohne wohnt wohne_in wohnt_in lebe_in lebt_in wohnhaft wohnhaft_in wh whft adresse_ist',
  es: 'vivo_en vive_en vivimos_en reside_en residente_en natural_de domicilio_en dirección_es',
  hi: 'निवासी',
};

export const TOWN_LABELS: Vocabulary = {
  en: 'city town county place_of_birth employer',
  fr: 'ville commune lieu_de_naissance employeur',
  de: 'ort wohnort geburtsort arbeitgeber',
  es: 'localidad provincia población municipio ciudad lugar_de_nacimiento',
  hi: 'शहर गाँव ग्राम ज़िला',
};

export const POSTCODE_LABELS: Vocabulary = {
  en: 'zip zipcode zip_code postcode post_code postal_code pin pincode pin_code',
  fr: 'code_postal',
  de: 'plz postleitzahl',
  es: 'cp c.p código_postal',
  hi: 'पिन पिनकोड पिन_कोड',
  zh: '邮编 邮政编码',
};

export const US_STATES = `AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE
  NV NH NJ NM NY NC ND OH OK OR PA PR RI SC SD TN TX UT VT VA WA WV WI WY AA AE AP`;

export const INSTITUTIONS: Vocabulary = {
  en: `hospital hospitals clinic infirmary hospice medical_center medical_centre health_center
    health_centre medical_group nursing_home pharmacy university diagnostics`,
  fr: 'hôpital clinique polyclinique chu chru centre_hospitalier ehpad institut pharmacie laboratoire',
  de: `klinik klinikum krankenhaus spital uniklinik uniklinikum universitätsklinikum universitätsklinik
    kreiskrankenhaus landeskrankenhaus praxis mvz apotheke`,
  es: `clínica sanatorio centro_de_salud centro_médico complejo_hospitalario fundación instituto
    farmacia complexo_hospitalario complejo_asistencial consorcio_hospitalario`,
  hi: 'अस्पताल हॉस्पिटल क्लिनिक',
};

export const BEFORE_A_TOWN: Vocabulary = { any: 'in at from near à de en aus bei' };

/** The larger Indian cities in Devanagari, which the generated list has only in Latin letters. */
export const HINDI_TOWNS = `दिल्ली मुंबई कोलकाता चेन्नई बेंगलुरु बैंगलोर हैदराबाद अहमदाबाद पुणे
  जयपुर लखनऊ कानपुर नागपुर इंदौर भोपाल पटना वडोदरा लुधियाना आगरा नासिक मेरठ वाराणसी बनारस
  प्रयागराज इलाहाबाद रांची अमृतसर चंडीगढ़ नोएडा गुरुग्राम गुड़गांव ग़ाज़ियाबाद फ़रीदाबाद देहरादून
  रायपुर जोधपुर उदयपुर ग्वालियर जबलपुर गोरखपुर शिमला मथुरा बरेली अलीगढ़ मुरादाबाद सहारनपुर झाँसी
  अजमेर बीकानेर अलवर उज्जैन धनबाद जमशेदपुर भागलपुर मुज़फ़्फ़रपुर दरभंगा हरिद्वार रोहतक पानीपत
  हिसार जालंधर पटियाला बिलासपुर भिलाई राजकोट ठाणे औरंगाबाद गुवाहाटी भुवनेश्वर श्रीनगर जम्मू`;

/** German streets that are named without a word for "street": "An der Linde 12". */
export const STREET_OPENERS: Vocabulary = {
  de: `am im zum zur an_der an_den auf_der auf_dem in_der in_den hinter_der hinter_dem unter_den
    vor_dem bei_der`,
};

/** The name of a quarter follows, and may be any word: "col. centro". */
export const QUARTERS: Vocabulary = {
  any: 'col colonia barrio fracc urb quartier mohalla मोहल्ला ग्राम पोस्ट तहसील ज़िला',
};

/** Further on in their sentence, a word with a capital after "in" is a town. */
export const RESIDENCE_VERBS: Vocabulary = {
  any: 'live lives born vit habite né née lebt wohnt geboren vive reside nacido nacida',
};
