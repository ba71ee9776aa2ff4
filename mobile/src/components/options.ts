import type { Language, LocalizedText } from '@hoverbook/core/common/language';
import {
  getCategoryName,
  LICENCE_CATEGORIES,
  type LicenceCategory,
} from '@hoverbook/core/exam/categories';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  names: Record<Value, LocalizedText>,
  language: Language,
): Option<Value>[] {
  return values.map(value => ({ value, label: names[value][language] }));
}

export function createCategoryOptions(language: Language): Option<LicenceCategory>[] {
  return LICENCE_CATEGORIES.map(value => ({ value, label: getCategoryName(value)[language] }));
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
