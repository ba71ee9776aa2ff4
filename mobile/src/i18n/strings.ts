import { type Language, LANGUAGES, type LocalizedText } from '@hoverbook/core/common/language';
import { createInstance } from 'i18next';
import { createContext, useContext } from 'react';

interface StringEntry extends LocalizedText {
  /** The English text when `count` is 1. */
  enSingular?: string;
}

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;
type Strings<Key> = Record<Language, Translate<Key>>;

const i18n = createInstance();
// React Native renders text, never markup, so interpolated values need no escaping.
void i18n.init({
  resources: {},
  initAsync: false,
  supportedLngs: LANGUAGES,
  interpolation: { escapeValue: false },
});

/** Declares an area's texts with both languages side by side, so that neither can be left out. */
export function defineStrings<Key extends string>(
  namespace: string,
  entries: Record<Key, StringEntry>,
): Strings<Key> {
  for (const [key, entry] of Object.entries<StringEntry>(entries)) {
    i18n.addResource('zh', namespace, key, entry.zh);
    i18n.addResource('en', namespace, key, entry.en);
    if (entry.enSingular) i18n.addResource('en', namespace, `${key}_singular`, entry.enSingular);
  }
  // Hermes has no Intl.PluralRules, so the singular is selected as an i18next context.
  const createTranslate =
    (language: Language): Translate<string> =>
    (key, values) =>
      i18n.t(key, {
        lng: language,
        ns: namespace,
        replace: values,
        context: values?.count === 1 ? 'singular' : undefined,
      });
  return { zh: createTranslate('zh'), en: createTranslate('en') };
}

export const LanguageContext = createContext<Language>('zh');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useStrings<Key>(strings: Strings<Key>): Translate<Key> {
  return strings[useLanguage()];
}
