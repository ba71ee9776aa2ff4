import type { Language, LocalizedText } from '../common/language';
import {
  AIRCRAFT_NAMES,
  AIRCRAFT_TYPES,
  getCategoryName,
  LEVEL_NAMES,
  LICENCE_CATEGORIES,
  LICENCE_LEVELS,
  splitCategory,
} from '../exam/categories';
import type { CategoryScope } from '../exam/guide';

const ALL_AIRCRAFT = { zh: '全部机型', en: 'All aircraft' };
const ALL_LEVELS = { zh: '全部等级', en: 'all levels' };
const LIST_SEPARATOR = { zh: '、', en: ', ' };

function joinNames(names: LocalizedText[], language: Language): string {
  return names.map(name => name[language]).join(LIST_SEPARATOR[language]);
}

/** "Multirotor, VTOL · all levels". An absent list means all. */
export function describeScope(
  { aircraft = [...AIRCRAFT_TYPES], levels = [...LICENCE_LEVELS] }: CategoryScope,
  language: Language,
): string {
  const aircraftNames =
    aircraft.length === AIRCRAFT_TYPES.length
      ? [ALL_AIRCRAFT]
      : aircraft.map(type => AIRCRAFT_NAMES[type]);
  const levelNames =
    levels.length === LICENCE_LEVELS.length
      ? [ALL_LEVELS]
      : levels.map(level => LEVEL_NAMES[level]);
  return `${joinNames(aircraftNames, language)} · ${joinNames(levelNames, language)}`;
}

/** As a scope when `categories` has every combination of its aircraft and levels, else as a list. */
export function describeCategories(categories: readonly string[], language: Language): string {
  const selected = LICENCE_CATEGORIES.filter(category => categories.includes(category));
  const parts = selected.map(splitCategory);
  const aircraft = [...new Set(parts.map(part => part.aircraft))];
  const levels = [...new Set(parts.map(part => part.level))];
  const isScope = selected.length > 0 && selected.length === aircraft.length * levels.length;
  return isScope
    ? describeScope({ aircraft, levels }, language)
    : joinNames(selected.map(getCategoryName), language);
}
