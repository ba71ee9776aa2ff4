export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Maps a locale such as `zh-Hans-CN`, or an Accept-Language header, to a supported language. */
export function resolveLanguage(locale: string): Language {
  return locale.trim().toLowerCase().startsWith('zh') ? 'zh' : 'en';
}

/** Text entered in one language only is shown as entered. */
export function pickText(text: LocalizedText, language: Language): string {
  return text[language] || text.zh || text.en;
}

/** For resources whose text fields are Chinese and whose `en` field holds the translations. */
export function localizeResource<Resource extends { en?: object | null }>(
  resource: Resource,
  language: Language,
): Resource {
  if (language === 'zh' || !resource.en) return resource;
  const translations = Object.entries(resource.en).filter(([, value]) => Boolean(value));
  return { ...resource, ...Object.fromEntries(translations) };
}
