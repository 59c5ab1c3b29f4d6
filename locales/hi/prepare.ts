import type { prepare as english } from '../en/prepare';
import type { Translation } from '../types';

export const prepare: Translation<typeof english> = {
  subtitle: 'अगली मुलाक़ात के लिए',
  kinds: {
    visit: 'मुलाक़ात की तैयारी',
    medication: 'दवाओं की समीक्षा',
    document: 'दस्तावेज़ का सारांश',
  },
  lines: {
    visit: 'आपके नोट और जाँचों से सारांश और सवाल',
    medication: 'आपकी दवाओं की सूची, आसान शब्दों में',
    document: 'किसी पर्चे या रिपोर्ट को आसानी से समझें',
  },
  saved: 'सहेजे हुए नतीजे',
  empty: {
    title: 'अभी कुछ तैयार नहीं',
    line: 'आप जो तैयार करेंगे, वह यहाँ रहेगा और आपके डॉक्टर के लिए एक पन्ने का हैंडआउट बन सकेगा।',
    action: 'मुलाक़ात की तैयारी करें',
  },
  result: {
    summary: 'सारांश',
    questions: 'डॉक्टर से पूछने के सवाल',
    noQuestions: 'अभी कोई सवाल नहीं। अपने सवाल जोड़ने के लिए “बदलें” पर टैप करें।',
    questionsHint: 'हर पंक्ति में एक सवाल।',
    byPhone: 'इसी फ़ोन पर लिखा गया',
    visitOn: '{{date}} को मुलाक़ात',
    subject: 'विषय',
    labs: 'जाँच के नतीजे',
    handout: 'हैंडआउट बनाएँ',
  },
};
