import type { Language, LocalizedText } from '../common/language';
import type { Model } from './model';
import { formatPriceRange, formatRetailPrice, formatYuan } from './prices';
import {
  type BetterIs,
  formatSpecValue,
  SPEC_DICTIONARY,
  SPEC_GROUP_NAMES,
  SPEC_GROUPS,
  SPEC_KEYS,
  type SpecKey,
  type SpecValue,
} from './spec-dictionary';

export const MIN_COMPARED_MODELS = 2;
export const MAX_COMPARED_MODELS = 4;
export const MISSING_VALUE_TEXT = '—';

export interface ComparisonRow {
  label: string;
  isDiffering: boolean;
  /** One for each model, in order. */
  cells: { text: string; isBest: boolean }[];
}

export interface ComparisonGroup {
  name: string;
  rows: ComparisonRow[];
}

interface RowDefinition {
  label: LocalizedText;
  betterIs: BetterIs;
  readCell(model: Model, language: Language): { value: SpecValue; text: string } | null;
}

function defineSpecRow(key: SpecKey): RowDefinition {
  return {
    ...SPEC_DICTIONARY[key],
    readCell(model, language) {
      const value = model.specs.find(spec => spec.key === key)?.value;
      return value === undefined ? null : { value, text: formatSpecValue(key, value, language) };
    },
  };
}

const PRICE_ROWS: RowDefinition[] = [
  {
    label: { zh: '零售价', en: 'Retail price' },
    betterIs: 'lower',
    readCell: (model, language) =>
      model.retailPriceCny === null
        ? null
        : { value: model.retailPriceCny, text: formatRetailPrice(model, language) },
  },
  {
    label: { zh: '套装价格', en: 'Kit prices' },
    betterIs: 'none',
    readCell(model, language) {
      const text = formatPriceRange(model, language);
      return text === null ? null : { value: text, text };
    },
  },
  {
    label: { zh: '成交中位价', en: 'Median paid' },
    betterIs: 'lower',
    readCell: ({ purchasePriceMedianCny: value }) =>
      value === null ? null : { value, text: formatYuan(value) },
  },
];

function listGroupDefinitions() {
  const specGroups = SPEC_GROUPS.map(group => ({
    name: SPEC_GROUP_NAMES[group],
    rows: SPEC_KEYS.filter(key => SPEC_DICTIONARY[key].group === group).map(defineSpecRow),
  }));
  return [...specGroups, { name: { zh: '价格区间', en: 'Price range' }, rows: PRICE_ROWS }];
}

/** Null unless the row can be ranked and has at least two different numbers. */
function findBestValue(values: (SpecValue | undefined)[], betterIs: BetterIs): number | null {
  const numbers = values.filter(value => typeof value === 'number');
  if (betterIs === 'none' || new Set(numbers).size < 2) return null;
  return betterIs === 'higher' ? Math.max(...numbers) : Math.min(...numbers);
}

/** Null when no model has a value for the row. */
function buildRow(
  definition: RowDefinition,
  models: Model[],
  language: Language,
): ComparisonRow | null {
  const cells = models.map(model => definition.readCell(model, language));
  if (cells.every(cell => cell === null)) return null;
  const values = cells.map(cell => cell?.value);
  const bestValue = findBestValue(values, definition.betterIs);
  return {
    label: definition.label[language],
    isDiffering: new Set(values).size > 1,
    cells: cells.map(cell => ({
      text: cell?.text ?? MISSING_VALUE_TEXT,
      isBest: cell?.value === bestValue,
    })),
  };
}

/** The comparison table, without empty groups. */
export function compareModels(
  models: Model[],
  language: Language,
  { onlyDifferences = false } = {},
): ComparisonGroup[] {
  return listGroupDefinitions()
    .map(group => ({
      name: group.name[language],
      rows: group.rows
        .flatMap(definition => buildRow(definition, models, language) ?? [])
        .filter(row => row.isDiffering || !onlyDifferences),
    }))
    .filter(group => group.rows.length > 0);
}
