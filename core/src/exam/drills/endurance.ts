import { pickInteger, pickItem, type Random } from '../../common/random';
import { BLANK, createMistake, formatQuantity, type Calculation } from './calculation';

function createEnduranceFromCurrent(random: Random): Calculation {
  const capacityAh = pickItem(random, [8, 10, 12, 16, 20, 22, 30]);
  const currentAmps = capacityAh * pickItem(random, [1.5, 2, 2.5, 3]);
  const reservePercent = pickItem(random, [20, 25, 30]);
  const usableShare = (100 - reservePercent) / 100;
  const totalMinutes = (capacityAh / currentAmps) * 60;
  const result = formatQuantity(totalMinutes * usableShare, 'min');
  const equation = `${capacityAh} × ${usableShare} ÷ ${currentAmps} × 60 = ${result}`;
  return {
    stem: {
      zh: `满电电池容量为${capacityAh * 1000} mAh，平均电流${currentAmps} A，降落时须保留${reservePercent}%的电量，最多可飞${BLANK}。`,
      en: `A full ${capacityAh * 1000} mAh pack supplies ${currentAmps} A on average. How long can you fly and still land with ${reservePercent}% left?`,
    },
    result,
    working: {
      zh: `时间 = 可用安时数 ÷ 电流，再换成分钟：${equation}。`,
      en: `Divide the usable amp-hours by the current, then convert to minutes: ${equation}.`,
    },
    mistakes: [
      createMistake(formatQuantity(totalMinutes, 'min'), '没有扣除余量', 'leaves no reserve'),
      createMistake(
        formatQuantity((totalMinutes * reservePercent) / 100, 'min'),
        '是余量本身能飞的时间',
        'is how long the reserve itself lasts',
      ),
      createMistake(
        formatQuantity((capacityAh / currentAmps) * usableShare * 100, 'min'),
        '把1小时当成了100分钟',
        'treats an hour as 100 minutes',
      ),
    ],
  };
}

function createEnduranceFromPower(random: Random): Calculation {
  const motorCount = pickItem(random, [4, 6, 8]);
  const motorWatts = pickInteger(random, 3, 9) * 50;
  const hours = pickItem(random, [0.2, 0.25, 0.3, 0.4, 0.45]);
  const energyWh = Math.round(motorCount * motorWatts * hours);
  const result = formatQuantity(hours * 60, 'min');
  const equation = `${energyWh} ÷ (${motorCount} × ${motorWatts}) × 60 = ${result}`;
  return {
    stem: {
      zh: `电池可用能量为${energyWh} Wh，悬停时${motorCount}台电机各耗电${motorWatts} W。不计其他用电，可悬停${BLANK}。`,
      en: `A pack has ${energyWh} Wh of usable energy. In the hover, each of ${motorCount} motors draws ${motorWatts} W. Ignoring other loads, how long can the drone hover?`,
    },
    result,
    working: {
      zh: `时间 = 能量 ÷ 总功率，再换成分钟：${equation}。`,
      en: `Divide the energy by the total power, then convert to minutes: ${equation}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(hours * 60 * motorCount, 'min'),
        '只算了一台电机',
        'counts only one motor',
      ),
      createMistake(
        formatQuantity(hours * 100, 'min'),
        '把1小时当成了100分钟',
        'treats an hour as 100 minutes',
      ),
      createMistake(
        formatQuantity(1 / hours, 'min'),
        '算成了功率除以能量',
        'divides the power by the energy',
      ),
    ],
  };
}

export const ENDURANCE_CALCULATIONS = [createEnduranceFromCurrent, createEnduranceFromPower];
