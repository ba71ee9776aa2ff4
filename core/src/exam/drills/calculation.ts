import type { LocalizedText } from '../../common/language';
import type { Random } from '../../common/random';

/** Marks the missing value in a Chinese stem. */
export const BLANK = '（　）';

export interface Mistake {
  result: string;
  /** Completes a sentence whose subject is `result`. */
  cause: LocalizedText;
}

export interface Calculation {
  stem: LocalizedText;
  /** A number with a unit symbol, identical in both languages. */
  result: string;
  working: LocalizedText;
  /** At least two results must differ from `result` and from each other. */
  mistakes: Mistake[];
}

export type CalculationFactory = (random: Random) => Calculation;

export function formatQuantity(value: number, unit: string, maxDecimals = 1): string {
  return `${Number(value.toFixed(maxDecimals))} ${unit}`;
}

export function createMistake(result: string, zh: string, en: string): Mistake {
  return { result, cause: { zh, en } };
}
