import type { redaction as english } from '../en/redaction';
import type { Translation } from '../types';

export const redaction: Translation<typeof english> = {
  title: 'भेजने से पहले जाँचें',
  youWrote: 'आपने लिखा',
  willBeSent: 'यह भेजा जाएगा',
  willBeSentFor: 'यह भेजा जाएगा: {{label}}',
  summaries: 'साथ जाने वाले सारांश',
  summariesHint: 'किसी को हटाने के लिए उस पर टैप करें।',
  warning:
    'अपने-आप हटाने में कुछ छूट सकता है। एक बार पढ़ लें, और किसी शब्द को छिपाने या वापस लाने के लिए उस पर टैप करें।',
  goesTo: 'यह आपके अपने खाते से {{provider}} को जाएगा।',
  checking: 'निजी जानकारी खोजी जा रही है',
  hidMore: 'आपके बदलाव में निजी जानकारी थी, जो अब छिपा दी गई है। एक बार फिर जाँच लें।',
  tooLong: 'यह जाँचने के लिए बहुत लंबा है। एक बार में {{limit}} अक्षर तक भेजें।',
  send: 'भेजें',
  sendWhenOnline: 'ऑनलाइन होने पर भेजें',
  hide: '{{words}} छिपाएँ',
  restore: '{{words}} वापस लाएँ',
  part: '{{total}} में से भाग {{part}}',
  previousPart: 'पिछला भाग',
  nextPart: 'अगला भाग',
  placeholder: {
    name: 'नाम',
    date: 'तारीख़',
    birthDate: 'जन्मतिथि',
    email: 'ईमेल',
    link: 'लिंक',
    phone: 'फ़ोन',
    id: 'पहचान संख्या',
    address: 'पता',
    place: 'जगह',
    word: 'छिपा हुआ',
  },
  offset: {
    days: {
      now: 'आज',
      past_one: '{{count}} दिन पहले',
      past_other: '{{count}} दिन पहले',
      ahead_one: '{{count}} दिन बाद',
      ahead_other: '{{count}} दिन बाद',
    },
    months: {
      now: 'इस महीने',
      past_one: '{{count}} महीना पहले',
      past_other: '{{count}} महीने पहले',
      ahead_one: '{{count}} महीने बाद',
      ahead_other: '{{count}} महीने बाद',
    },
  },
  words: {
    title: 'ये शब्द हमेशा छिपाएँ',
    none: 'अभी कोई नहीं',
    count_one: '{{count}} शब्द',
    count_other: '{{count}} शब्द',
    explanation:
      'अपना नाम, शहर या कंपनी जोड़ें। AI को कुछ भी भेजने से पहले ये शब्द छिपा दिए जाएँगे। यह सूची इसी फ़ोन पर रहती है।',
    field: 'शब्द या वाक्यांश',
    hint: 'कई हों तो कॉमा से अलग करें।',
    tooMany: 'सूची में {{limit}} शब्द तक आ सकते हैं। पहले कुछ हटाएँ।',
    remove: '{{word}} हटाएँ',
  },
};
