import { pickItem, type Random } from '../../common/random';
import { BLANK, createMistake, formatQuantity, type Calculation } from './calculation';

export const NOMINAL_CELL_VOLTS = 3.7;
export const FULL_CELL_VOLTS = 4.2;

const CELL_COUNTS = [3, 4, 5, 6, 8, 10, 12, 14];
const CAPACITIES_AH = [4, 5, 6, 8, 10, 12, 16, 20, 22, 30];

function createPackVoltage(random: Random): Calculation {
  const seriesCount = pickItem(random, [5, 6, 7, 8, 10, 12, 14, 18]);
  const parallelCount = pickItem(random, [2, 3, 4]);
  const pack = `${seriesCount}S${parallelCount}P`;
  const result = formatQuantity(seriesCount * FULL_CELL_VOLTS, 'V');
  return {
    stem: {
      zh: `一组${pack}普通锂聚合物电池充满后的电压是${BLANK}。`,
      en: `What is the voltage of a fully charged ${pack} standard LiPo pack?`,
    },
    result,
    working: {
      zh: `电压只看串联数，单片满电4.2 V：${seriesCount} × 4.2 = ${result}。`,
      en: `Only cells in series add voltage, 4.2 V each when full: ${seriesCount} × 4.2 = ${result}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(seriesCount * NOMINAL_CELL_VOLTS, 'V'),
        '是按单片3.7 V算出的标称电压',
        'is the nominal voltage, at 3.7 V a cell',
      ),
      createMistake(
        formatQuantity(seriesCount * parallelCount * FULL_CELL_VOLTS, 'V'),
        '多乘了并联数，而并联只增加容量',
        'also multiplies by the parallel count, which adds only capacity',
      ),
      createMistake(
        formatQuantity((seriesCount + parallelCount) * FULL_CELL_VOLTS, 'V'),
        '把并联数加进了串联数',
        'adds the parallel count to the series count',
      ),
      createMistake(
        formatQuantity(parallelCount * FULL_CELL_VOLTS, 'V'),
        '把S和P记反了',
        'confuses S with P',
      ),
    ],
  };
}

function createPackEnergy(random: Random): Calculation {
  const cellCount = pickItem(random, CELL_COUNTS);
  const capacityAh = pickItem(random, CAPACITIES_AH);
  const energyWh = cellCount * NOMINAL_CELL_VOLTS * capacityAh;
  const result = formatQuantity(energyWh, 'Wh');
  return {
    stem: {
      zh: `一块${cellCount}S、${capacityAh * 1000} mAh的普通锂聚合物电池，额定能量是${BLANK}。`,
      en: `What is the rated energy of a standard LiPo pack marked ${cellCount}S, ${capacityAh * 1000} mAh?`,
    },
    result,
    working: {
      zh: `能量 = 标称电压 × 安时数：${cellCount} × 3.7 × ${capacityAh} = ${result}。`,
      en: `Energy is nominal voltage times amp-hours: ${cellCount} × 3.7 × ${capacityAh} = ${result}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(cellCount * FULL_CELL_VOLTS * capacityAh, 'Wh'),
        '误用了满电电压4.2 V',
        'uses the full-charge 4.2 V',
      ),
      createMistake(
        formatQuantity(NOMINAL_CELL_VOLTS * capacityAh, 'Wh'),
        '只算了一片电芯',
        'counts only one cell',
      ),
      createMistake(
        formatQuantity(cellCount * capacityAh, 'Wh'),
        '把串联数当成了电压',
        'takes the cell count for the voltage',
      ),
      createMistake(
        formatQuantity(energyWh * 10, 'Wh'),
        '把mAh换成Ah时只除以了100',
        'divides mAh by 100 instead of 1000',
      ),
    ],
  };
}

function createChargeCurrent(random: Random): Calculation {
  const capacityAh = pickItem(random, CAPACITIES_AH);
  const dischargeRate = pickItem(random, [15, 25, 35, 45]);
  const chargeRate = pickItem(random, [0.5, 1.5, 2, 3]);
  const result = formatQuantity(capacityAh * chargeRate, 'A');
  return {
    stem: {
      zh: `电池标有“${capacityAh * 1000} mAh ${dischargeRate}C”。按说明书以${chargeRate}C充电，充电电流应设为${BLANK}。`,
      en: `A pack is marked ${capacityAh * 1000} mAh ${dischargeRate}C. Its manual says to charge at ${chargeRate}C. What current should you set?`,
    },
    result,
    working: {
      zh: `电流 = 安时数 × 倍率：${capacityAh} × ${chargeRate} = ${result}。`,
      en: `Current is amp-hours times the C rate: ${capacityAh} × ${chargeRate} = ${result}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(capacityAh * dischargeRate, 'A'),
        '是最大持续放电电流',
        'is the maximum continuous discharge current',
      ),
      createMistake(
        formatQuantity(chargeRate, 'A'),
        '把倍率当成了电流',
        'takes the C rate for amps',
      ),
      createMistake(
        formatQuantity(capacityAh / chargeRate, 'A'),
        '把乘以倍率算成了除以倍率',
        'divides by the C rate instead of multiplying',
      ),
    ],
  };
}

export const BATTERY_CALCULATIONS = [createPackVoltage, createPackEnergy, createChargeCurrent];
