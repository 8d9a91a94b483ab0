export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_TAGS: Record<Language, string> = { pt: 'pt-BR', en: 'en-GB' };

/** Returns the first supported language among the phone's BCP 47 tags, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const language = LANGUAGES.find((code) => code === languageTag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}
