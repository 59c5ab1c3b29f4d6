import type { Language } from '@/domain/language';

const en = {
  standsOut: 'Here is what stands out in your summaries:',
  steady: 'Nothing in these summaries is outside its range.',
  closing: 'One reading on its own says little. If it stays that way, mention it to a clinician.',
  outside: 'Results outside their range:',
  medication: 'Your pharmacist can tell you what this is for and what to watch for.',
  questions: ['What can affect this?', 'When should this be checked again?'],
};

/** What the AI stand-in says around the facts that it was sent. */
export const SENTENCES: Record<Language, typeof en> = {
  en,
  fr: {
    standsOut: 'Voici ce qui ressort de vos résumés :',
    steady: 'Rien dans ces résumés ne sort de sa plage.',
    closing: 'Une mesure isolée dit peu de chose. Si cela dure, parlez-en à un médecin.',
    outside: 'Résultats hors de leur plage :',
    medication: 'Votre pharmacien peut vous dire à quoi il sert et ce qu’il faut surveiller.',
    questions: ['Qu’est-ce qui peut l’influencer ?', 'Quand faut-il le recontrôler ?'],
  },
  de: {
    standsOut: 'Das fällt in Ihren Zusammenfassungen auf:',
    steady: 'Nichts in diesen Zusammenfassungen liegt außerhalb seines Bereichs.',
    closing: 'Ein einzelner Wert sagt wenig. Bleibt es so, sprechen Sie es in der Praxis an.',
    outside: 'Werte außerhalb ihres Bereichs:',
    medication: 'Ihre Apotheke sagt Ihnen, wofür es ist und worauf Sie achten sollten.',
    questions: ['Was kann das beeinflussen?', 'Wann sollte das wieder geprüft werden?'],
  },
  hi: {
    standsOut: 'आपके सारांशों में ये बातें अलग दिखती हैं:',
    steady: 'इन सारांशों में कुछ भी अपने दायरे से बाहर नहीं है।',
    closing: 'एक अकेली रीडिंग ज़्यादा कुछ नहीं बताती। ऐसा बना रहे तो डॉक्टर को बताएँ।',
    outside: 'सीमा से बाहर के नतीजे:',
    medication: 'फ़ार्मासिस्ट बता सकते हैं कि यह किसलिए है और किन बातों का ध्यान रखना है।',
    questions: ['इस पर किन चीज़ों का असर पड़ता है?', 'इसकी दोबारा जाँच कब होनी चाहिए?'],
  },
  'zh-Hans': {
    standsOut: '你的摘要中值得留意的是：',
    steady: '这些摘要中没有超出范围的项目。',
    closing: '单次读数说明不了太多。如果一直如此，可以告诉医生。',
    outside: '超出范围的结果：',
    medication: '药师可以告诉你它的用途和注意事项。',
    questions: ['哪些因素会影响它？', '什么时候应该复查？'],
  },
  es: {
    standsOut: 'Esto es lo que destaca en tus síntesis:',
    steady: 'Nada en estas síntesis está fuera de su rango.',
    closing: 'Una sola medición dice poco. Si sigue así, coméntalo con tu médico.',
    outside: 'Resultados fuera de su rango:',
    medication: 'En tu farmacia pueden decirte para qué sirve y qué debes vigilar.',
    questions: ['¿Qué puede influir en esto?', '¿Cuándo conviene volver a revisarlo?'],
  },
};
