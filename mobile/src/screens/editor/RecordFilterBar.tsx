import type { RecordFilters } from '@hoverbook/core/editor/records';
import { CHAPTER_NAMES, CHAPTERS } from '@hoverbook/core/exam/chapters';
import { QUESTION_STATUSES } from '@hoverbook/core/exam/question';
import { PLACE_KIND_NAMES, PLACE_KINDS } from '@hoverbook/core/places/place';
import { Chip, HorizontalScroller } from '../../components/Chip';
import type { Option } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { commonStrings } from '../../i18n/commonStrings';
import { editorStrings } from '../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { createOptions } from './fields/options';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChips<Value extends string>({
  options,
  selectedValue,
  onChange,
}: FilterChipsProps<Value>) {
  const t = useStrings(commonStrings);
  return (
    <HorizontalScroller>
      <Chip label={t('all')} selected={!selectedValue} onPress={() => onChange(undefined)} />
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </HorizontalScroller>
  );
}

interface RecordFilterBarProps {
  filterNames?: (keyof RecordFilters)[];
  filters: RecordFilters;
  onChange(filters: RecordFilters): void;
}

export function RecordFilterBar({ filterNames = [], filters, onChange }: RecordFilterBarProps) {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  return (
    <>
      {filterNames.includes('status') && (
        <SegmentedControl
          options={QUESTION_STATUSES.map(value => ({ value, label: t(value) }))}
          value={filters.status ?? 'published'}
          onChange={status => onChange({ ...filters, status })}
        />
      )}
      {filterNames.includes('chapter') && (
        <FilterChips
          options={createOptions(CHAPTERS, CHAPTER_NAMES, language)}
          selectedValue={filters.chapter}
          onChange={chapter => onChange({ ...filters, chapter })}
        />
      )}
      {filterNames.includes('kind') && (
        <FilterChips
          options={createOptions(PLACE_KINDS, PLACE_KIND_NAMES, language)}
          selectedValue={filters.kind}
          onChange={kind => onChange({ ...filters, kind })}
        />
      )}
    </>
  );
}
