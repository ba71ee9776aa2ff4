import type { LocalizedText } from '../common/language';

export const AIRCRAFT_TYPES = ['multirotor', 'vtol', 'fixed-wing', 'helicopter'] as const;
export type AircraftType = (typeof AIRCRAFT_TYPES)[number];

export const LICENCE_LEVELS = ['vlos', 'bvlos', 'instructor'] as const;
export type LicenceLevel = (typeof LICENCE_LEVELS)[number];

export type LicenceCategory = `${AircraftType}-${LicenceLevel}`;

export const DEFAULT_CATEGORY: LicenceCategory = 'multirotor-vlos';

export const AIRCRAFT_NAMES: Record<AircraftType, LocalizedText> = {
  multirotor: { zh: '多旋翼', en: 'Multirotor' },
  vtol: { zh: '垂直起降固定翼', en: 'VTOL' },
  'fixed-wing': { zh: '固定翼', en: 'Fixed-wing' },
  helicopter: { zh: '直升机', en: 'Helicopter' },
};

export const LEVEL_NAMES: Record<LicenceLevel, LocalizedText> = {
  vlos: { zh: '视距内', en: 'VLOS' },
  bvlos: { zh: '超视距', en: 'BVLOS' },
  instructor: { zh: '教员', en: 'Instructor' },
};

export function joinCategory(aircraft: AircraftType, level: LicenceLevel): LicenceCategory {
  return `${aircraft}-${level}`;
}

export function splitCategory(category: LicenceCategory) {
  const separatorIndex = category.lastIndexOf('-');
  return {
    aircraft: category.slice(0, separatorIndex) as AircraftType,
    level: category.slice(separatorIndex + 1) as LicenceLevel,
  };
}

export const LICENCE_CATEGORIES = AIRCRAFT_TYPES.flatMap(aircraft =>
  LICENCE_LEVELS.map(level => joinCategory(aircraft, level)),
);

export function getCategoryName(category: LicenceCategory): LocalizedText {
  const { aircraft, level } = splitCategory(category);
  return {
    zh: `${AIRCRAFT_NAMES[aircraft].zh} · ${LEVEL_NAMES[level].zh}`,
    en: `${AIRCRAFT_NAMES[aircraft].en} · ${LEVEL_NAMES[level].en}`,
  };
}
