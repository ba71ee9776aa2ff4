import { SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { type Language, localizeResource } from '@hoverbook/core/common/language';
import type { Pilot } from '@hoverbook/core/nearby/pilot';
import { nearbyStrings } from './nearbyStrings';

/** A distance of 0 means the same cell, which is about 1 km across. */
export function formatPilotDistance(distanceKm: number, language: Language): string {
  const t = nearbyStrings[language];
  return distanceKm === 0 ? t('sameArea') : t('distance', { distance: distanceKm });
}

export function formatModelNames({ models }: Pilot, language: Language): string {
  if (models.length === 0) return nearbyStrings[language]('noDrones');
  return models.map(model => localizeResource(model, language).name).join(' · ');
}

/** An interest is a scenario's id or free text. */
export function formatInterest(interest: string, language: Language): string {
  const scenario = SCENARIOS.find(id => id === interest);
  return scenario ? SCENARIO_NAMES[scenario][language] : interest;
}
