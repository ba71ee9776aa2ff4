import type { LocalizedText } from '../../common/language';
import { createRandom, pickItem, shuffleItems } from '../../common/random';
import { BATTERY_CALCULATIONS } from './battery';
import type { Calculation, CalculationFactory, Mistake } from './calculation';
import { ENDURANCE_CALCULATIONS } from './endurance';
import { GROUND_SPEED_CALCULATIONS } from './ground-speed';
import { LOAD_FACTOR_CALCULATIONS } from './load-factor';
import { MOTOR_KV_CALCULATIONS } from './motor-kv';
import { ROUTE_BEARING_CALCULATIONS } from './route-bearing';

export const DRILL_KINDS = [
  'battery',
  'motor-kv',
  'endurance',
  'load-factor',
  'ground-speed',
  'route-bearing',
] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

interface DrillDefinition {
  name: LocalizedText;
  summary: LocalizedText;
  keyPointId: string;
  calculations: CalculationFactory[];
}

export const DRILLS: Record<DrillKind, DrillDefinition> = {
  battery: {
    name: { zh: '电池', en: 'Batteries' },
    summary: { zh: '电压、能量与倍率', en: 'Voltage, energy and C rate' },
    keyPointId: 'multirotor-batteries',
    calculations: BATTERY_CALCULATIONS,
  },
  'motor-kv': {
    name: { zh: '电机KV值', en: 'Motor KV' },
    summary: { zh: '电压与空载转速', en: 'Voltage and unloaded speed' },
    keyPointId: 'multirotor-motors',
    calculations: MOTOR_KV_CALCULATIONS,
  },
  endurance: {
    name: { zh: '续航时间', en: 'Endurance' },
    summary: { zh: '电流、功率与余量', en: 'Current, power and reserve' },
    keyPointId: 'multirotor-batteries',
    calculations: ENDURANCE_CALCULATIONS,
  },
  'load-factor': {
    name: { zh: '载荷因数', en: 'Load factor' },
    summary: { zh: '转弯的升力与失速速度', en: 'Lift and stall speed in a turn' },
    keyPointId: 'principles-turns',
    calculations: LOAD_FACTOR_CALCULATIONS,
  },
  'ground-speed': {
    name: { zh: '地速', en: 'Ground speed' },
    summary: { zh: '顺风、逆风与距离', en: 'Tailwind, headwind and distance' },
    keyPointId: 'handling-wind',
    calculations: GROUND_SPEED_CALCULATIONS,
  },
  'route-bearing': {
    name: { zh: '航线方位', en: 'Route bearings' },
    summary: { zh: '反方位与多边形航线', en: 'Reciprocals and polygon routes' },
    keyPointId: 'bvlos-route-geometry',
    calculations: ROUTE_BEARING_CALCULATIONS,
  },
};

interface DrillText {
  stem: string;
  options: string[];
  explanation: string;
}

export interface Drill extends DrillText {
  answer: number[];
  keyPointId: string;
  en: DrillText;
}

const WRONG_OPTION_COUNT = 2;

function getDistinctMistakes({ result, mistakes }: Calculation): Mistake[] {
  const mistakesByResult = new Map(mistakes.map(mistake => [mistake.result, mistake]));
  mistakesByResult.delete(result);
  return [...mistakesByResult.values()];
}

/** A single-choice question that depends only on `kind` and the 32-bit `seed`. */
export function createDrill(kind: DrillKind, seed: number): Drill {
  const random = createRandom(seed);
  const { calculations, keyPointId } = DRILLS[kind];
  const createCalculation = pickItem(random, calculations);
  const calculation = createCalculation(random);
  const { stem, result, working } = calculation;
  const mistakes = shuffleItems(random, getDistinctMistakes(calculation)).slice(
    0,
    WRONG_OPTION_COUNT,
  );
  const options = shuffleItems(random, [result, ...mistakes.map(mistake => mistake.result)]);
  const chineseCauses = mistakes.map(mistake => `${mistake.result}${mistake.cause.zh}。`);
  const englishCauses = mistakes.map(mistake => `${mistake.result} ${mistake.cause.en}.`);
  return {
    stem: stem.zh,
    options,
    answer: [options.indexOf(result)],
    explanation: [working.zh, ...chineseCauses].join('\n'),
    keyPointId,
    en: { stem: stem.en, options, explanation: [working.en, ...englishCauses].join('\n') },
  };
}
