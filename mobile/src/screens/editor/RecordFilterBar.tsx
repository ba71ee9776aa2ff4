import type { RecordFilters } from '@hoverbook/core/editor/records';
import { CHAPTER_NAMES, CHAPTERS } from '@hoverbook/core/exam/chapters';
import { QUESTION_STATUSES } from '@hoverbook/core/exam/question';
import { PLACE_KIND_NAMES, PLACE_KINDS } from '@hoverbook/core/places/place';
import { ChipFilter } from '../../components/ChipFilter';
import { createOptions } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { editorStrings } from '../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../i18n/strings';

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
        <ChipFilter
          options={createOptions(CHAPTERS, CHAPTER_NAMES, language)}
          value={filters.chapter}
          onChange={chapter => onChange({ ...filters, chapter })}
        />
      )}
      {filterNames.includes('kind') && (
        <ChipFilter
          options={createOptions(PLACE_KINDS, PLACE_KIND_NAMES, language)}
          value={filters.kind}
          onChange={kind => onChange({ ...filters, kind })}
        />
      )}
    </>
  );
}
