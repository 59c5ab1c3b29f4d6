import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: {
    redacting: 'निजी जानकारी हटाई जा रही है',
    sending: 'भेजा जा रहा है',
    writing: 'लिखा जा रहा है',
    done: 'हो गया',
  },
  openApp: 'Nadilo खोलें',
  shortLines: {
    building: 'बेसलाइन बन रही है',
    waiting: 'रीडिंग का इंतज़ार',
    stale: 'ताज़ा करने के लिए खोलें',
  },
  stale: {
    caption: 'पिछला हाल: {{date}}',
    headline: 'आज के हाल के लिए फ़ोन पर Nadilo खोलें',
  },
  onDevice: {
    title: 'डिवाइस पर AI',
    summary: { on: 'इसी फ़ोन पर छोटा हाल लिखता है', off: 'बंद', unavailable: 'उपलब्ध नहीं' },
    switch: 'छोटा हाल इसी फ़ोन पर लिखें',
    availability: {
      available:
        'Apple Intelligence आपके हाल में कुछ शब्द जोड़ता है। इसके लिए न कुंजी चाहिए, न इंटरनेट, और कुछ भी फ़ोन से बाहर नहीं जाता।',
      unsupportedDevice:
        'इस फ़ोन में ऐसा कोई मॉडल नहीं है जिसे Nadilo इस्तेमाल कर सके। इसके लिए Apple Intelligence और iOS 26 या उसके बाद वाला iPhone चाहिए।',
      switchedOff: 'Apple Intelligence बंद है। इसे अपने iPhone की सेटिंग में चालू करें, फिर यहाँ लौटें।',
      downloading: 'आपका iPhone अभी अपना मॉडल डाउनलोड कर रहा है। थोड़ी देर बाद फिर देखें।',
      unsupportedLanguage: 'इस iPhone का मॉडल अभी इस भाषा में नहीं लिख सकता।',
    },
  },
};
