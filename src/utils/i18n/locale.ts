// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';

import { createRecord } from '../createRecord';
import { createFormatters, type Formatters } from './createFormatters';
import { en } from './en';
import { LANGUAGES, type Language } from './language';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

/** Everything that turns data into text in one language, for screens and for the report. */
export interface Locale extends Formatters {
  language: Language;
  t: TFunction;
}

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  lng: 'en',
  // Both catalogues are complete and have one namespace, so a lookup can skip these searches.
  fallbackLng: false,
  nsSeparator: false,
  resources: { en: { translation: en }, pt: { translation: pt } },
  // React renders text literally, and the report escapes every value that it prints.
  interpolation: { escapeValue: false },
});

const locales = createRecord(LANGUAGES, (language): Locale => ({
  language,
  t: i18n.getFixedT(language),
  ...createFormatters(language),
}));

export function getLocale(language: Language): Locale {
  return locales[language];
}
