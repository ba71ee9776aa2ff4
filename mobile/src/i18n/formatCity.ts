import type { Language } from '@hoverbook/core/common/language';
import { findCityByName } from '@hoverbook/core/geo/regions';

/** A profile's city in the reader's language. A name that is not listed shows as entered. */
export function formatCity(cityName: string, language: Language): string {
  return findCityByName(cityName)?.name[language] ?? cityName;
}
