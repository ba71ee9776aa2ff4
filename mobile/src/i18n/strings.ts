import type { Language, LocalizedText } from '@hoverbook/core/common/language';
import { createContext, useContext } from 'react';

interface StringEntry extends LocalizedText {
  /** The English text when `count` is 1. */
  enSingular?: string;
}

type PlaceholderValues = Record<string, string | number>;
type Translate<Key> = (key: Key, values?: PlaceholderValues) => string;
type Strings<Key> = Record<Language, Translate<Key>>;

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

function fillPlaceholders(template: string, values: PlaceholderValues | undefined): string {
  if (!values) return template;
  return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => String(values[name] ?? ''));
}

/** Declares an area's texts with both languages side by side, so that neither can be left out. */
export function defineStrings<Key extends string>(entries: Record<Key, StringEntry>): Strings<Key> {
  return {
    zh: (key, values) => fillPlaceholders(entries[key].zh, values),
    en(key, values) {
      const { en, enSingular = en } = entries[key];
      return fillPlaceholders(values?.count === 1 ? enSingular : en, values);
    },
  };
}

export const LanguageContext = createContext<Language>('zh');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useStrings<Key>(strings: Strings<Key>): Translate<Key> {
  return strings[useLanguage()];
}
