import './pluralRules';
import { createInstance, type i18n, type ResourceKey } from 'i18next';
import type { Language } from '@/domain/language';

/* eslint-disable @typescript-eslint/no-require-imports -- A language is evaluated on first use. */
const STRINGS: Record<Language, () => ResourceKey> = {
  en: () => ({ ...require('./en') }),
  fr: () => ({ ...require('./fr') }),
  de: () => ({ ...require('./de') }),
  hi: () => ({ ...require('./hi') }),
  'zh-Hans': () => ({ ...require('./zh-Hans') }),
  es: () => ({ ...require('./es') }),
};
/* eslint-enable @typescript-eslint/no-require-imports */

const translators = new Map<Language, i18n>();

/** One translator for each language, since a handout's language can differ from the app's. */
export function translatorFor(language: Language): i18n {
  const known = translators.get(language);
  if (known) return known;

  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language]() } },
    initAsync: false,
    // Screens draw text as text. Whatever writes HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  translators.set(language, translator);
  return translator;
}
