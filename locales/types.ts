type Singular = `${string}_one`;

/** The same keys as the English strings, so that a missing or stray one fails the type check. */
export type Translation<English, Omitted extends string = never> = {
  [Key in keyof English as Exclude<Key, Omitted>]: English[Key] extends string
    ? string
    : Translation<English[Key], Omitted>;
};

/** Chinese has one form for every count, `_other`. */
export type TranslationWithoutSingulars<English> = Translation<English, Singular>;
