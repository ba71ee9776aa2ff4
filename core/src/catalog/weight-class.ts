import type { LocalizedText } from '../common/language';
import { GRAMS_PER_KILOGRAM, KMH_PER_METRE_PER_SECOND } from '../common/units';
import type { LicenceCategory } from '../exam/categories';
import type { SpecValues } from './spec-dictionary';
import { getSpecNumber } from './specs';

/** The classes of article 62 of the Interim Regulation on Unmanned Aircraft Flight. */
export type WeightClass = 'micro' | 'light' | 'small' | 'medium' | 'large';

export const WEIGHT_CLASS_NAMES: Record<WeightClass, LocalizedText> = {
  micro: { zh: '微型', en: 'Micro' },
  light: { zh: '轻型', en: 'Light' },
  small: { zh: '小型', en: 'Small' },
  medium: { zh: '中型', en: 'Medium' },
  large: { zh: '大型', en: 'Large' },
};

interface ClassFigures {
  /** The legal empty weight includes the battery and excludes the payload. */
  emptyWeightG: number;
  maxTakeoffWeightG: number;
  maxSpeedKmh: number;
  maxHeightM: number;
}

/** Each field is null where the figures do not settle it. */
export interface LicenceNeed {
  weightClass: WeightClass | null;
  needsLicence: boolean | null;
  /** The entry-level exam category, for a small or medium aircraft of a known airframe. */
  category: LicenceCategory | null;
}

function classifyFigures(figures: ClassFigures): WeightClass {
  const { emptyWeightG, maxTakeoffWeightG, maxSpeedKmh, maxHeightM } = figures;
  if (maxTakeoffWeightG > 150_000) return 'large';
  if (maxTakeoffWeightG > 25_000 || emptyWeightG > 15_000) return 'medium';
  if (maxTakeoffWeightG > 7000 || emptyWeightG > 4000 || maxSpeedKmh > 100) return 'small';
  return emptyWeightG >= 250 || maxSpeedKmh > 40 || maxHeightM > 50 ? 'light' : 'micro';
}

/** The least and the most that each legal figure can be, given the published ones. */
function getFigureBounds(specs: SpecValues): Record<'lower' | 'upper', ClassFigures> {
  const takeoffG = getSpecNumber(specs, 'takeoffWeightG');
  const maxTakeoffG = getSpecNumber(specs, 'maxTakeoffWeightG');
  const withoutBatteryG = getSpecNumber(specs, 'weightWithoutBatteryG') ?? 0;
  const payloadG = (getSpecNumber(specs, 'payloadKg') ?? 0) * GRAMS_PER_KILOGRAM;
  const speedMs = getSpecNumber(specs, 'maxSpeedMs');
  // A published take-off weight may or may not include the payload. Height limits are unpublished.
  return {
    lower: {
      emptyWeightG: Math.max(withoutBatteryG, (takeoffG ?? 0) - payloadG),
      maxTakeoffWeightG: maxTakeoffG ?? Math.max(takeoffG ?? 0, withoutBatteryG + payloadG),
      maxSpeedKmh: (speedMs ?? 0) * KMH_PER_METRE_PER_SECOND,
      maxHeightM: 0,
    },
    upper: {
      emptyWeightG: takeoffG ?? maxTakeoffG ?? Infinity,
      maxTakeoffWeightG: maxTakeoffG ?? (takeoffG ?? Infinity) + payloadG,
      maxSpeedKmh: (speedMs ?? Infinity) * KMH_PER_METRE_PER_SECOND,
      maxHeightM: Infinity,
    },
  };
}

function isLicensedClass(weightClass: WeightClass): boolean {
  return weightClass !== 'micro' && weightClass !== 'light';
}

function findExamCategory({ airframe }: SpecValues): LicenceCategory | null {
  if (airframe === 'vtol-wing') return 'vtol-vlos';
  return /(quad|hexa|octo)copter$/.test(String(airframe)) ? 'multirotor-vlos' : null;
}

export function getLicenceNeed(specs: SpecValues): LicenceNeed {
  const { lower, upper } = getFigureBounds(specs);
  const lowestClass = classifyFigures(lower);
  const highestClass = classifyFigures(upper);
  const needsLicence = isLicensedClass(lowestClass);
  return {
    weightClass: lowestClass === highestClass ? lowestClass : null,
    needsLicence: needsLicence === isLicensedClass(highestClass) ? needsLicence : null,
    category: needsLicence && lowestClass !== 'large' ? findExamCategory(specs) : null,
  };
}
