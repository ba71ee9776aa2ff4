import { pickInteger, pickItem, type Random } from '../../common/random';
import { FULL_CELL_VOLTS, NOMINAL_CELL_VOLTS } from './battery';
import { BLANK, createMistake, formatQuantity, type Calculation } from './calculation';

// Higher-voltage packs drive lower-KV motors.
const POWER_SYSTEMS = [
  { cellCount: 3, minKv: 900, maxKv: 1400 },
  { cellCount: 4, minKv: 600, maxKv: 1000 },
  { cellCount: 6, minKv: 280, maxKv: 500 },
  { cellCount: 12, minKv: 100, maxKv: 190 },
];

function pickPowerSystem(random: Random) {
  const { cellCount, minKv, maxKv } = pickItem(random, POWER_SYSTEMS);
  const kv = pickInteger(random, minKv / 10, maxKv / 10) * 10;
  return { cellCount, kv, rpm: Math.round(kv * cellCount * NOMINAL_CELL_VOLTS) };
}

function createUnloadedSpeed(random: Random): Calculation {
  const { cellCount, kv, rpm } = pickPowerSystem(random);
  const result = formatQuantity(rpm, 'rpm');
  return {
    stem: {
      zh: `${kv} KV的电机接${cellCount}S2P普通锂聚合物电池，按标称电压计算，空载转速是${BLANK}。`,
      en: `A motor rated ${kv} KV runs on a ${cellCount}S2P standard LiPo pack. What is its unloaded speed at nominal voltage?`,
    },
    result,
    working: {
      zh: `空载转速 = KV值 × 电压：${kv} × ${cellCount} × 3.7 = ${result}。`,
      en: `Unloaded speed is KV times voltage: ${kv} × ${cellCount} × 3.7 = ${result}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(kv * cellCount * FULL_CELL_VOLTS, 'rpm'),
        '误用了满电电压4.2 V',
        'uses the full-charge 4.2 V',
      ),
      createMistake(
        formatQuantity(rpm * 2, 'rpm'),
        '误以为并联也使电压加倍',
        'assumes that parallel cells double the voltage',
      ),
      createMistake(
        formatQuantity(kv * cellCount, 'rpm'),
        '把串联数当成了电压',
        'takes the cell count for the voltage',
      ),
      createMistake(
        formatQuantity(kv * NOMINAL_CELL_VOLTS, 'rpm'),
        '只算了一片电芯',
        'counts only one cell',
      ),
    ],
  };
}

function createKvRating(random: Random): Calculation {
  const { cellCount, kv, rpm } = pickPowerSystem(random);
  const result = formatQuantity(kv, 'KV');
  return {
    stem: {
      zh: `电机在${cellCount}S普通锂聚合物电池的标称电压下，空载转速为${rpm} rpm，它的KV值是${BLANK}。`,
      en: `At the nominal voltage of a ${cellCount}S standard LiPo pack, an unloaded motor turns at ${rpm} rpm. What is its rating?`,
    },
    result,
    working: {
      zh: `KV值是每伏电压的空载转速：${rpm} ÷ (${cellCount} × 3.7) = ${result}。`,
      en: `KV is unloaded speed per volt: ${rpm} ÷ (${cellCount} × 3.7) = ${result}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(rpm / (cellCount * FULL_CELL_VOLTS), 'KV', 0),
        '误用了满电电压4.2 V',
        'uses the full-charge 4.2 V',
      ),
      createMistake(
        formatQuantity(rpm / cellCount, 'KV', 0),
        '把串联数当成了电压',
        'takes the cell count for the voltage',
      ),
      createMistake(
        formatQuantity(rpm / NOMINAL_CELL_VOLTS, 'KV', 0),
        '只算了一片电芯',
        'counts only one cell',
      ),
    ],
  };
}

export const MOTOR_KV_CALCULATIONS = [createUnloadedSpeed, createKvRating];
