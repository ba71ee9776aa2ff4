import type { LocalizedText } from '../common/language';

export const CHAPTERS = [
  'law',
  'systems',
  'principles',
  'weather',
  'planning',
  'handling',
  'manuals',
  'aircraft',
  'teaching',
] as const;
export type Chapter = (typeof CHAPTERS)[number];

export const CHAPTER_NAMES: Record<Chapter, LocalizedText> = {
  law: { zh: '法规与空中交通', en: 'Law and air traffic' },
  systems: { zh: '无人机系统', en: 'Drone systems' },
  principles: { zh: '飞行原理与性能', en: 'Principles and performance' },
  weather: { zh: '航空气象', en: 'Weather' },
  planning: { zh: '任务规划', en: 'Mission planning' },
  handling: { zh: '操纵与应急处置', en: 'Handling and emergencies' },
  manuals: { zh: '手册与维护', en: 'Manuals and upkeep' },
  aircraft: { zh: '机型专业知识', en: 'Your aircraft' },
  teaching: { zh: '教学法', en: 'Teaching' },
};

/** The chapters that have items, in syllabus order. */
export function groupByChapter<Item extends { chapter: Chapter }>(
  items: readonly Item[],
): Map<Chapter, Item[]> {
  const groups = new Map<Chapter, Item[]>(CHAPTERS.map(chapter => [chapter, []]));
  for (const item of items) groups.get(item.chapter)?.push(item);
  return new Map([...groups].filter(([, group]) => group.length > 0));
}
