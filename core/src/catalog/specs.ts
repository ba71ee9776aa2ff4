import type { SpecItem } from './model';
import { SPEC_DICTIONARY, SPEC_KEYS, type SpecKey, type SpecValues } from './spec-dictionary';

/** By priority. Each group contributes the first of its keys that the model has. */
const KEY_SPEC_GROUPS: SpecKey[][] = [
  ['tankL', 'payloadKg'],
  ['takeoffWeightG', 'maxTakeoffWeightG', 'weightWithoutBatteryG'],
  ['maxFlightTimeMin'],
  ['video', 'thermal'],
  ['transmissionRangeSrrcKm', 'transmissionRangeKm'],
  ['maxSpeedMs', 'cruiseSpeedMs'],
  ['wheelbaseMm'],
  ['ipRating'],
  ['airframe'],
];

export function listSpecItems(values: SpecValues): SpecItem[] {
  return SPEC_KEYS.flatMap(key => {
    const value = values[key];
    if (value === undefined) return [];
    const { group, label, unit, betterIs } = SPEC_DICTIONARY[key];
    return { group, key, label: label.zh, value, unit: unit?.zh, betterIs };
  });
}

export function getSpecValues(specs: SpecItem[]): SpecValues {
  return Object.fromEntries(specs.map(({ key, value }) => [key, value]));
}

export function getSpecNumber(values: SpecValues, key: SpecKey): number | undefined {
  const value = values[key];
  return typeof value === 'number' ? value : undefined;
}

/** The weight that search filters by. A weight without the battery would understate it. */
export function getFlyingWeightG(values: SpecValues): number | null {
  return (
    getSpecNumber(values, 'takeoffWeightG') ?? getSpecNumber(values, 'maxTakeoffWeightG') ?? null
  );
}

/** The figures that say most about a model, at most `maxCount`. */
export function pickKeySpecs(specs: SpecItem[], maxCount: number): SpecItem[] {
  const findSpecs = (key: SpecKey) => specs.filter(spec => spec.key === key);
  return KEY_SPEC_GROUPS.flatMap(keys => keys.flatMap(findSpecs).slice(0, 1)).slice(0, maxCount);
}
