import type { Language } from '@hoverbook/core/common/language';
import { mapStrings } from './mapStrings';

/** "850 m", "3.2 km" or "128 km". */
export function formatDistance(distanceKm: number, language: Language): string {
  const t = mapStrings[language];
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return t('meters', { distance: meters });
  return t('kilometers', { distance: Number(distanceKm.toFixed(distanceKm < 100 ? 1 : 0)) });
}
