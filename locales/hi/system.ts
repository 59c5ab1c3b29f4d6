import type { system as english } from '../en/system';
import type { Translation } from '../types';
import { common } from './common';

export const system: Translation<typeof english> = {
  permissions: {
    NSHealthShareUsageDescription:
      'Nadilo इसी फ़ोन पर आपका रोज़ का हाल तैयार करने के लिए आपके कदम, नींद, आराम की धड़कन, HRV, ग्लूकोज़ और मासिक चक्र का डेटा पढ़ता है।',
    NSHealthUpdateUsageDescription:
      'Nadilo आपकी सेहत का डेटा सिर्फ़ पढ़ता है। यह सेहत ऐप में कभी कुछ नहीं लिखता।',
    NSCameraUsageDescription:
      'Nadilo लैब रिपोर्ट या दस्तावेज़ की फ़ोटो लेने के लिए कैमरा इस्तेमाल करता है। फ़ोटो इसी फ़ोन पर पढ़ी जाती है।',
    NSPhotoLibraryUsageDescription:
      'Nadilo लैब रिपोर्ट या दस्तावेज़ की वही फ़ोटो खोलता है जो आप चुनते हैं। वह इसी फ़ोन पर पढ़ी जाती है।',
    NSFaceIDUsageDescription: 'ऐप लॉक चालू होने पर Nadilo उसे खोलने के लिए Face ID इस्तेमाल करता है।',
  },
  labels: {
    getBrief: 'मेरा हाल दिखाएँ',
    startVisitPrep: 'मुलाक़ात की तैयारी',
    widgetName: 'आज का हाल',
    widgetDescription: 'आपका ताज़ा हाल और स्फूर्ति।',
    widgetEmpty: 'अपना हाल देखने के लिए Nadilo खोलें',
    watchEmpty: 'अपने iPhone पर Nadilo खोलें',
    notAdvice: common.notAdvice,
    jobChannel: 'AI की प्रगति',
  },
  siri: {
    getBrief: 'Nadilo में मेरा हाल दिखाओ',
    getBriefVariant: 'Nadilo से मेरा हाल बताओ',
    startVisitPrep: 'Nadilo में मुलाक़ात की तैयारी शुरू करो',
    startVisitPrepVariant: 'Nadilo से मुलाक़ात की तैयारी करो',
  },
};
