/**
 * Terms by language, apart by white space. An underscore joins the words of a phrase. Case and
 * accents don't matter. Hindi is in both Devanagari and Latin letters.
 */
export type Vocabulary = Partial<Record<'en' | 'fr' | 'de' | 'es' | 'hi' | 'zh' | 'any', string>>;
