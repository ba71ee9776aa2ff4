import { type Chapter, CHAPTER_NAMES, groupByChapter } from '@hoverbook/core/exam/chapters';
import { ChipFilter } from '../../components/ChipFilter';
import { createOptions } from '../../components/options';
import { useLanguage } from '../../i18n/strings';

/** Groups `items` by chapter. An undefined `selectedChapter` keeps every chapter. */
export function listChapterGroups<Item extends { chapter: Chapter }>(
  items: readonly Item[],
  selectedChapter: Chapter | undefined,
) {
  return [...groupByChapter(items)].filter(
    ([chapter]) => selectedChapter === undefined || chapter === selectedChapter,
  );
}

interface ChapterFilterProps {
  /** Only the chapters of these items are offered. */
  items: readonly { chapter: Chapter }[];
  value: Chapter | undefined;
  onChange(chapter: Chapter | undefined): void;
}

export function ChapterFilter({ items, value, onChange }: ChapterFilterProps) {
  const options = createOptions([...groupByChapter(items).keys()], CHAPTER_NAMES, useLanguage());
  return <ChipFilter options={options} value={value} onChange={onChange} />;
}
