import type { Language, LocalizedText } from '../common/language';
import { GRAMS_PER_KILOGRAM } from '../common/units';

export const SPEC_GROUPS = ['parameters', 'flight', 'hardware'] as const;
export type SpecGroup = (typeof SPEC_GROUPS)[number];

export const SPEC_GROUP_NAMES: Record<SpecGroup, LocalizedText> = {
  parameters: { zh: '基本参数', en: 'Parameters' },
  flight: { zh: '飞行性能', en: 'Flight performance' },
  hardware: { zh: '硬件配置', en: 'Hardware' },
};

export const BETTER_IS_VALUES = ['higher', 'lower', 'none'] as const;
export type BetterIs = (typeof BETTER_IS_VALUES)[number];

/** In display order. */
export const SPEC_KEYS = [
  'airframe',
  'takeoffWeightG',
  'weightWithoutBatteryG',
  'maxTakeoffWeightG',
  'payloadKg',
  'tankL',
  'wheelbaseMm',
  'ipRating',
  'maxFlightTimeMin',
  'maxSpeedMs',
  'cruiseSpeedMs',
  'flightRangeKm',
  'windResistanceMs',
  'ceilingM',
  'transmissionRangeKm',
  'transmissionRangeSrrcKm',
  'sensor',
  'megapixels',
  'video',
  'thermal',
  'obstacleSensing',
  'batteryMah',
  'batteryCount',
  'batteryWh',
] as const;
export type SpecKey = (typeof SPEC_KEYS)[number];

export type SpecValue = number | string;
export type SpecValues = Partial<Record<SpecKey, SpecValue>>;

export interface SpecDefinition {
  group: SpecGroup;
  label: LocalizedText;
  valueType: 'number' | 'text';
  betterIs: BetterIs;
  unit?: LocalizedText;
  /** Translations of known text values. Any other text shows as entered. */
  valueNames?: ReadonlyMap<string, LocalizedText>;
}

const UNITS = {
  gram: { zh: '克', en: 'g' },
  kilogram: { zh: '千克', en: 'kg' },
  litre: { zh: '升', en: 'L' },
  millimetre: { zh: '毫米', en: 'mm' },
  metre: { zh: '米', en: 'm' },
  kilometre: { zh: '公里', en: 'km' },
  minute: { zh: '分钟', en: 'min' },
  metrePerSecond: { zh: '米/秒', en: 'm/s' },
  megapixel: { zh: 'MP', en: 'MP' },
  milliampereHour: { zh: 'mAh', en: 'mAh' },
  wattHour: { zh: 'Wh', en: 'Wh' },
} satisfies Record<string, LocalizedText>;

const AIRFRAME_NAMES = {
  quadcopter: { zh: '四旋翼', en: 'Quadcopter' },
  'folding-quadcopter': { zh: '折叠四旋翼', en: 'Folding quad' },
  'ducted-quadcopter': { zh: '护桨四旋翼', en: 'Guarded quad' },
  hexacopter: { zh: '六旋翼', en: 'Hexacopter' },
  octocopter: { zh: '八旋翼', en: 'Octocopter' },
  'coaxial-octocopter': { zh: '四轴八桨', en: 'Coaxial X8' },
  'vtol-wing': { zh: '垂直起降固定翼', en: 'VTOL wing' },
};

const SENSOR_NAMES = { 'full-frame': { zh: '全画幅', en: 'Full frame' } };

const OBSTACLE_SENSING_NAMES = {
  'omnidirectional+lidar': { zh: '全向 + 激光雷达', en: 'All round + LiDAR' },
  omnidirectional: { zh: '全向', en: 'All round' },
  'vision+lidar+radar': { zh: '视觉 + 激光雷达 + 雷达', en: 'Vision + LiDAR + radar' },
  'vision+radar': { zh: '视觉 + 雷达', en: 'Vision + radar' },
  'six-directions': { zh: '六向', en: 'Six-way' },
  'three-directions': { zh: '三向', en: 'Three-way' },
  'forward+backward+upward+downward': { zh: '前、后、上、下', en: 'Front, rear, up, down' },
  'forward+backward+downward': { zh: '前、后、下', en: 'Front, rear, down' },
  'forward+downward': { zh: '前、下', en: 'Front, down' },
  'downward+backward': { zh: '后、下', en: 'Rear, down' },
  'forward-infrared': { zh: '前向红外', en: 'Front infrared' },
  downward: { zh: '仅下视', en: 'Down only' },
};

function defineNumber(
  group: SpecGroup,
  [zh, en]: [string, string],
  betterIs: BetterIs,
  unitName?: keyof typeof UNITS,
): SpecDefinition {
  const unit = unitName && UNITS[unitName];
  return { group, label: { zh, en }, valueType: 'number', betterIs, unit };
}

function defineText(
  group: SpecGroup,
  [zh, en]: [string, string],
  names?: Record<string, LocalizedText>,
): SpecDefinition {
  const valueNames = names && new Map(Object.entries(names));
  return { group, label: { zh, en }, valueType: 'text', betterIs: 'none', valueNames };
}

// prettier-ignore
export const SPEC_DICTIONARY: Record<SpecKey, SpecDefinition> = {
  airframe: defineText('parameters', ['机体构型', 'Airframe'], AIRFRAME_NAMES),
  takeoffWeightG: defineNumber('parameters', ['起飞重量', 'Take-off weight'], 'lower', 'gram'),
  weightWithoutBatteryG: defineNumber('parameters', ['不含电池重量', 'Weight without battery'], 'lower', 'gram'),
  maxTakeoffWeightG: defineNumber('parameters', ['最大起飞重量', 'Max take-off weight'], 'none', 'gram'),
  payloadKg: defineNumber('parameters', ['最大载重', 'Payload'], 'higher', 'kilogram'),
  tankL: defineNumber('parameters', ['药箱容积', 'Tank'], 'higher', 'litre'),
  wheelbaseMm: defineNumber('parameters', ['轴距', 'Wheelbase'], 'none', 'millimetre'),
  ipRating: defineText('parameters', ['防护等级', 'IP rating']),

  maxFlightTimeMin: defineNumber('flight', ['最长续航', 'Flight time'], 'higher', 'minute'),
  maxSpeedMs: defineNumber('flight', ['最大速度', 'Top speed'], 'higher', 'metrePerSecond'),
  cruiseSpeedMs: defineNumber('flight', ['巡航速度', 'Cruise speed'], 'higher', 'metrePerSecond'),
  flightRangeKm: defineNumber('flight', ['满载航程', 'Loaded range'], 'higher', 'kilometre'),
  windResistanceMs: defineNumber('flight', ['抗风能力', 'Wind limit'], 'higher', 'metrePerSecond'),
  ceilingM: defineNumber('flight', ['最大海拔', 'Max altitude'], 'higher', 'metre'),
  transmissionRangeKm: defineNumber('flight', ['最远图传', 'Max link range'], 'higher', 'kilometre'),
  transmissionRangeSrrcKm: defineNumber('flight', ['国内图传（SRRC）', 'Link range in China (SRRC)'], 'higher', 'kilometre'),

  sensor: defineText('hardware', ['影像传感器', 'Sensor'], SENSOR_NAMES),
  megapixels: defineNumber('hardware', ['照片像素', 'Photo resolution'], 'higher', 'megapixel'),
  video: defineText('hardware', ['视频规格', 'Video']),
  thermal: defineText('hardware', ['热成像', 'Thermal camera']),
  obstacleSensing: defineText('hardware', ['避障感知', 'Obstacle sensing'], OBSTACLE_SENSING_NAMES),
  // Capacity in mAh cannot be ranked across batteries of different voltages; energy in Wh can.
  batteryMah: defineNumber('hardware', ['单块电池容量', 'Capacity per battery'], 'none', 'milliampereHour'),
  batteryCount: defineNumber('hardware', ['电池数量', 'Batteries'], 'none'),
  batteryWh: defineNumber('hardware', ['电池能量', 'Battery energy'], 'higher', 'wattHour'),
};

const MIN_GRAMS_SHOWN_AS_KILOGRAMS = 10_000;

/** The value as users read it, with its unit: `249 g`, `52 千克`, `All round`. */
export function formatSpecValue(key: SpecKey, value: SpecValue, language: Language): string {
  const { unit, valueNames } = SPEC_DICTIONARY[key];
  if (typeof value === 'string') return valueNames?.get(value)?.[language] ?? value;
  if (unit === UNITS.gram && value >= MIN_GRAMS_SHOWN_AS_KILOGRAMS) {
    return `${value / GRAMS_PER_KILOGRAM} ${UNITS.kilogram[language]}`;
  }
  return unit ? `${value} ${unit[language]}` : String(value);
}
