import type { Language, LocalizedText } from '@hoverbook/core/common/language';
import type { Option } from '../../../components/OptionSheet';

export function createOptions<Value extends string>(
  values: readonly Value[],
  names: Record<Value, LocalizedText>,
  language: Language,
): Option<Value>[] {
  return values.map(value => ({ value, label: names[value][language] }));
}

export function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
