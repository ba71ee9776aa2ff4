import { type Chapter, CHAPTER_NAMES, CHAPTERS } from '../../exam/chapters';
import type { QuestionType } from '../../exam/question';
import { foldWidth, normalizeName } from '../text';

/** `choice` leaves the number of answers open. */
export type DeclaredType = QuestionType | 'choice' | 'unsupported';

const TYPE_PATTERNS: [DeclaredType, RegExp][] = [
  ['single', /^(单选|單選|单项选择|单项|single(choice|select|answer)?|radio)[题題]?$/],
  [
    'multi',
    /^(多选|多選|多项选择|多项|复选|不定项(选择)?|multi(ple)?(choice|select|answer)?|checkbox)[题題]?$/,
  ],
  ['judge', /^(判断(正误)?|判斷|是非|对错|judge?(ment)?|true(or)?false|tf|bool(ean)?)[题題]?$/],
  ['choice', /^(选择题?|choice|mcq)$/],
  [
    'unsupported',
    /^((简答|填空|问答|论述|名词解释|案例分析)题?|(计算|案例|材料|操作|绘图|识图)题)$/,
  ],
];

export function parseTypeName(text: string): DeclaredType | undefined {
  const name = normalizeName(text);
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

const TRUE_PATTERN = /^(正确的?|正確|对的?|對|是|[√✓✔✅☑○]|t|true|y|yes|right|correct)$/iu;
const FALSE_PATTERN =
  /^(错误的?|錯誤|错的?|錯|不正确|不对|否|[×✕✗✘✖❌╳x]|f|false|n|no|wrong|incorrect)$/iu;

export function parseTruth(text: string): boolean | undefined {
  const word = foldWidth(text).replace(/[\s.。;()[\]【】]|\ufe0f/g, '');
  if (TRUE_PATTERN.test(word)) return true;
  return FALSE_PATTERN.test(word) ? false : undefined;
}

const CHAPTER_KEYWORDS: Record<Chapter, RegExp> = {
  law: /法规|法律|空中交通|空域|空管|regulation|^law/,
  systems: /概述|系统组成|无人机系统|system/,
  principles: /飞行原理|飞行性能|空气动力|principle|aerodynamic/,
  weather: /气象|天气|weather|meteorolog/,
  planning: /任务规划|航线规划|planning/,
  handling: /操纵|应急|操作注意|handling|emergenc/,
  manuals: /手册|维护|保养|manual|maintenance/,
  aircraft: /机型|旋翼|固定翼|直升机|^aircraft$/,
  teaching: /教学|教员|teaching/,
};

/** Undefined unless `text` names exactly one chapter. */
export function parseChapter(text: string): Chapter | undefined {
  const name = normalizeName(text);
  if (!name) return undefined;
  const matches = CHAPTERS.filter(
    chapter =>
      CHAPTER_KEYWORDS[chapter].test(name) || normalizeName(CHAPTER_NAMES[chapter].en) === name,
  );
  return matches.length === 1 ? matches[0] : undefined;
}
