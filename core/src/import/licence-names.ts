import {
  AIRCRAFT_NAMES,
  getCategoryName,
  LEVEL_NAMES,
  LICENCE_CATEGORIES,
  type LicenceCategory,
  splitCategory,
} from '../exam/categories';
import { normalizeName, splitNames } from './text';

const ALL_CATEGORIES_NAME = '全部';

function listCategoryNames(category: LicenceCategory): string[] {
  const { aircraft, level } = splitCategory(category);
  const texts = [getCategoryName(category), AIRCRAFT_NAMES[aircraft], LEVEL_NAMES[level]];
  return [ALL_CATEGORIES_NAME, '通用', 'all', ...texts.flatMap(({ zh, en }) => [zh, en])];
}

const categoriesByName = new Map<string, LicenceCategory[]>();
for (const category of LICENCE_CATEGORIES) {
  for (const name of listCategoryNames(category).map(normalizeName)) {
    categoriesByName.set(name, [...(categoriesByName.get(name) ?? []), category]);
  }
}

/** An aircraft or a level alone names all of its categories. Undefined if any name is unknown. */
export function parseCategories(list: string): LicenceCategory[] | undefined {
  const groups = splitNames(list).map(name => categoriesByName.get(normalizeName(name)));
  if (groups.length === 0 || groups.includes(undefined)) return undefined;
  return LICENCE_CATEGORIES.filter(category => groups.some(group => group?.includes(category)));
}

export function formatCategories(categories: LicenceCategory[]): string {
  if (categories.length === LICENCE_CATEGORIES.length) return ALL_CATEGORIES_NAME;
  return categories.map(category => getCategoryName(category).zh).join('、');
}
