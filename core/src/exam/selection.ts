import type { QuestionType } from './question';

/** Adds `index` to the ascending `indexes`, or removes it if it is there. */
export function toggleIndex(indexes: readonly number[], index: number): number[] {
  if (indexes.includes(index)) return indexes.filter(other => other !== index);
  return [...indexes, index].sort((left, right) => left - right);
}

/** The selection after a tap on `optionIndex`. Only a multiple choice keeps the other options. */
export function toggleAnswer(
  type: QuestionType,
  selection: number[],
  optionIndex: number,
): number[] {
  return type === 'multi' ? toggleIndex(selection, optionIndex) : [optionIndex];
}
