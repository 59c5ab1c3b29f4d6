import { LANGUAGES, type Language } from '../domain/language';
import { system as de } from '../locales/de/system';
import { system as en } from '../locales/en/system';
import { system as es } from '../locales/es/system';
import { system as fr } from '../locales/fr/system';
import { system as hi } from '../locales/hi/system';
import { system as zh } from '../locales/zh-Hans/system';

const STRINGS: Record<Language, typeof en> = { en, fr, de, hi, 'zh-Hans': zh, es };

const keysOf = <Key extends string>(strings: Record<Key, string>): Key[] =>
  Object.keys(strings) as Key[];

export function inEachLanguage<Value>(make: (language: Language) => Value): Record<string, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, make(language)]));
}

export function androidStrings(language: Language): Record<string, string> {
  const { labels } = STRINGS[language];
  return {
    get_brief: labels.getBrief,
    start_visit_prep: labels.startVisitPrep,
    widget_description: labels.widgetDescription,
    widget_empty: labels.widgetEmpty,
    job_channel: labels.jobChannel,
  };
}

export function infoPlistStrings(language: Language): Record<string, string> {
  const { permissions, labels } = STRINGS[language];
  return { ...permissions, getBrief: labels.getBrief, startVisitPrep: labels.startVisitPrep };
}

/** A Localizable.xcstrings. Swift looks a label up by its English text. */
export function stringCatalog(): string {
  const entries = keysOf(en.labels).map((name) => {
    const localizations = inEachLanguage((language) => ({
      stringUnit: { state: 'translated', value: STRINGS[language].labels[name] },
    }));
    return [en.labels[name], { extractionState: 'manual', localizations }];
  });
  return JSON.stringify({
    sourceLanguage: 'en',
    strings: Object.fromEntries(entries),
    version: '1.0',
  });
}

/** An AppShortcuts.strings. Siri reads a string catalog only from iOS 17. */
export function siriPhrases(language: Language): string {
  return keysOf(en.siri)
    .map((name) => `"${en.siri[name]}" = "${STRINGS[language].siri[name]}";\n`)
    .join('')
    .replaceAll('Nadilo', '${applicationName}');
}
