import { foldWidth } from '../../text';
import { removeStemTags } from '../stem';

/** What may introduce a question at the start of a line. */
export interface Marker {
  /** Only `explicit` is unambiguous. The others also start wrapped lines: 2.5米, (1), 100km/h. */
  style: 'explicit' | 'decimal' | 'bracket' | 'bare';
  number?: number;
  length: number;
}

export const STEM_LABEL_PATTERN = /^(?:(?:题目|题干|question) ?[:：]|【(?:题目|题干)】)\s*/im;

const MARKER_PATTERNS: [Marker['style'], RegExp][] = [
  ['explicit', /^第\s*(\d{1,5})\s*题[\s.、:]*/],
  ['explicit', /^(?:题目|问题|question|q)\s*(\d{1,5})\s*(?:[.、:]|$)\s*/i],
  ['explicit', STEM_LABEL_PATTERN],
  ['decimal', /^(\d{1,5})\.(?=\d)/],
  ['explicit', /^(\d{1,5})\s*\\?[.、]\s*/],
  ['bracket', /^[([【]?(\d{1,5})[)\]】][\s.、]*/],
  ['bare', /^(\d{1,5})[\s,:]*/],
];

export function parseMarker(text: string): Marker | undefined {
  const folded = foldWidth(text);
  for (const [style, pattern] of MARKER_PATTERNS) {
    const match = pattern.exec(folded);
    if (match)
      return { style, number: match[1] ? Number(match[1]) : undefined, length: match[0].length };
  }
  const startsWithTypeTag = /^[[【(]/.test(folded) && removeStemTags(text).type !== undefined;
  return startsWithTypeTag ? { style: 'explicit', length: 0 } : undefined;
}
