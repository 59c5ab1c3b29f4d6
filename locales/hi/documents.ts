import type { documents as english } from '../en/documents';
import type { Translation } from '../types';

export const documents: Translation<typeof english> = {
  kinds: {
    pdf: 'PDF',
    photo: 'फ़ोटो',
    record: 'रिकॉर्ड',
    typed: 'खुद लिखा',
  },
  origins: {
    pdf: {
      title: 'PDF',
      line: 'आपकी फ़ाइलों से, स्कैन भी',
    },
    camera: {
      title: 'फ़ोटो खींचें',
      line: 'पेज को अच्छी रोशनी में सपाट रखें',
    },
    library: {
      title: 'फ़ोटो चुनें',
      line: 'एक या कई पेज',
    },
    record: {
      title: 'रिकॉर्ड फ़ाइल',
      line: 'CSV, FHIR, C-CDA या HL7',
    },
    typed: {
      title: 'मान खुद लिखें',
      line: 'किसी एक नतीजे के लिए',
    },
  },
  readOnPhone: 'फ़ाइलें इसी फ़ोन पर पढ़ी जाती हैं और कभी अपलोड नहीं होतीं।',
  page: '{{pageCount}} में से पेज {{page}}',
  photographing: {
    title: 'आपके पेज',
    line: 'हर पेज की फ़ोटो लें, फिर सबको एक साथ पढ़वाएँ।',
    add: 'पेज जोड़ें',
    remove: 'पेज {{page}} हटाएँ',
    read_one: '{{count}} पेज पढ़ें',
    read_other: '{{count}} पेज पढ़ें',
  },
  denied: {
    title: 'फ़ोटो की अनुमति नहीं',
    line: 'Nadilo को आपके कैमरे या फ़ोटो की अनुमति नहीं है। इसकी जगह आप अपनी फ़ाइलों से PDF या तस्वीर इंपोर्ट कर सकते हैं।',
    chooseFile: 'फ़ाइल इंपोर्ट करें',
  },
  password: {
    title: 'यह PDF लॉक है',
    line: 'पासवर्ड आम तौर पर उसी संदेश में होता है जिसके साथ यह आई थी। Nadilo उसे सहेजता नहीं।',
    label: 'पासवर्ड',
    wrong: 'इस पासवर्ड से यह नहीं खुली।',
    open: 'खोलें',
  },
  reading: {
    title: 'पढ़ा जा रहा है',
    opening: 'फ़ाइल खुल रही है',
  },
  refused: {
    title: 'इंपोर्ट नहीं हो सका',
    chooseAnother: 'कुछ और चुनें',
    reasons: {
      empty: 'यह फ़ाइल खाली है, या इसमें पढ़ने लायक कुछ नहीं मिला।',
      damaged: 'यह फ़ाइल ख़राब या अधूरी है। इसे दोबारा डाउनलोड करके देखें।',
      unsupported:
        'Nadilo इस तरह की फ़ाइल नहीं पढ़ सकता। यह PDF, फ़ोटो, CSV, FHIR, C-CDA और HL7 पढ़ता है। स्प्रेडशीट को पहले CSV के रूप में सहेजें।',
      unrelated: 'इसमें जाँच का कोई नतीजा नहीं मिला। फ़ोटो हो तो पूरा पेज सपाट रखकर साफ़ फ़ोटो दोबारा लें।',
      tooLarge: 'यह फ़ाइल {{megabytes}} MB से बड़ी है। Nadilo इससे बड़ी फ़ाइल नहीं पढ़ता।',
      tooManyPages: 'इसमें {{pages}} से ज़्यादा पेज हैं। इसे हिस्सों में इंपोर्ट करें।',
      tooManyResults: 'इस फ़ाइल में {{results}} से ज़्यादा नतीजे हैं। इसे हिस्सों में इंपोर्ट करें।',
      notUtf8:
        'यह फ़ाइल UTF-8 में सहेजी नहीं गई है। इसे दोबारा UTF-8 में सहेजें। स्प्रेडशीट में इसे “CSV UTF-8” कहते हैं।',
      ambiguousColumns:
        'साफ़ नहीं है कि किस कॉलम में नाम हैं और किसमें मान। उन्हें Date, Test, Value और Unit जैसे शीर्षक दें।',
    },
  },
  viewer: {
    title: 'मूल दस्तावेज़',
    zoomIn: 'बड़ा करें',
    zoomOut: 'छोटा करें',
    cut: 'इस फ़ाइल का सिर्फ़ शुरुआती हिस्सा दिखाया गया है।',
    failed: 'यह दस्तावेज़ खुल नहीं सका। इसके मानों पर कोई असर नहीं पड़ा है।',
    pageFailed: 'पेज {{page}} दिखाया नहीं जा सका।',
    notText: 'यह फ़ाइल यहाँ नहीं दिखाई जा सकती। किसी दूसरे ऐप में खोलने के लिए इसे शेयर करें।',
  },
};
