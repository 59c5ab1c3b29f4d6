import type { deletion as english } from '../en/deletion';
import type { Translation } from '../types';

export const deletion: Translation<typeof english> = {
  titles: {
    labResult: 'यह नतीजा मिटाएँ?',
    sourceDocument: 'यह इंपोर्ट मिटाएँ?',
    note: 'यह नोट मिटाएँ?',
    medication: 'यह दवा मिटाएँ?',
    conversation: 'यह बातचीत मिटाएँ?',
    prepDoc: 'यह सहेजा हुआ नतीजा मिटाएँ?',
    handout: 'यह हैंडआउट मिटाएँ?',
  },
  alsoGoes: 'इसके साथ ये भी हटेंगे:',
  also: {
    labResults_one: 'जाँच का {{count}} नतीजा',
    labResults_other: 'जाँच के {{count}} नतीजे',
    documents: 'मूल दस्तावेज़, जिसमें और कोई नतीजा नहीं है',
    prepDocs_one: '“तैयारी” में सहेजा {{count}} नतीजा',
    prepDocs_other: '“तैयारी” में सहेजे {{count}} नतीजे',
    handouts_one: '{{count}} हैंडआउट',
    handouts_other: '{{count}} हैंडआउट',
    links_one: '{{count}} लिंक, जो निरस्त हो जाएगा',
    links_other: '{{count}} लिंक, जो निरस्त हो जाएँगे',
    sent_one: 'भेजी गई जानकारी की सूची की {{count}} प्रविष्टि',
    sent_other: 'भेजी गई जानकारी की सूची की {{count}} प्रविष्टियाँ',
    queued_one: 'भेजे जाने को रुका {{count}} अनुरोध',
    queued_other: 'भेजे जाने को रुके {{count}} अनुरोध',
  },
  final: 'इसे वापस नहीं लाया जा सकता।',
  stillLive_one: 'मिटा दिया गया। {{count}} लिंक अभी चालू है और लिंक सेवा से संपर्क होते ही निरस्त हो जाएगा।',
  stillLive_other: 'मिटा दिया गया। {{count}} लिंक अभी चालू हैं और लिंक सेवा से संपर्क होते ही निरस्त हो जाएँगे।',
};
