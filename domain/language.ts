export const LANGUAGES = ['en', 'fr', 'de', 'hi', 'zh-Hans', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself, so that its speakers can find it in any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  hi: 'हिन्दी',
  'zh-Hans': '简体中文',
  es: 'Español',
};

const primarySubtag = (tag: string): string | undefined => tag.toLowerCase().split('-')[0];

/** The first of the BCP 47 tags that Nadilo speaks, or English. */
export function closestLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const match = LANGUAGES.find((language) => primarySubtag(language) === primarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}
