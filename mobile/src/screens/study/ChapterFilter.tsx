import { type Chapter, CHAPTER_NAMES, groupByChapter } from '@hoverbook/core/exam/chapters';
import { Chip, HorizontalScroller } from '../../components/Chip';
import { commonStrings } from '../../i18n/commonStrings';
import { useLanguage, useStrings } from '../../i18n/strings';

/** Groups `items` by chapter. A null `selectedChapter` keeps every chapter. */
export function listChapterGroups<Item extends { chapter: Chapter }>(
  items: readonly Item[],
  selectedChapter: Chapter | null,
) {
  return [...groupByChapter(items)].filter(
    ([chapter]) => selectedChapter === null || chapter === selectedChapter,
  );
}

interface ChapterFilterProps {
  /** Only the chapters of these items are offered. */
  items: readonly { chapter: Chapter }[];
  value: Chapter | null;
  onChange(chapter: Chapter | null): void;
}

export function ChapterFilter({ items, value, onChange }: ChapterFilterProps) {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  return (
    <HorizontalScroller>
      <Chip label={t('all')} selected={value === null} onPress={() => onChange(null)} />
      {[...groupByChapter(items).keys()].map(chapter => (
        <Chip
          key={chapter}
          label={CHAPTER_NAMES[chapter][language]}
          selected={chapter === value}
          onPress={() => onChange(chapter)}
        />
      ))}
    </HorizontalScroller>
  );
}
