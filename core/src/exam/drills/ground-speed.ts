import { pickInteger, pickItem, type Random } from '../../common/random';
import { KMH_PER_METRE_PER_SECOND } from '../../common/units';
import { BLANK, createMistake, formatQuantity, type Calculation } from './calculation';

const WINDS = [
  { sign: 1, operator: '+', zh: '顺风', en: 'tailwind' },
  { sign: -1, operator: '−', zh: '逆风', en: 'headwind' },
];

function pickLeg(random: Random) {
  const airspeed = pickInteger(random, 14, 28);
  const windSpeed = pickInteger(random, 2, 8);
  const wind = pickItem(random, WINDS);
  return {
    airspeed,
    windSpeed,
    wind,
    groundSpeed: airspeed + wind.sign * windSpeed,
    reversedGroundSpeed: airspeed - wind.sign * windSpeed,
    expression: `(${airspeed} ${wind.operator} ${windSpeed})`,
  };
}

function createGroundSpeed(random: Random): Calculation {
  const { airspeed, windSpeed, wind, groundSpeed, reversedGroundSpeed, expression } =
    pickLeg(random);
  const formatSpeed = (speed: number) => formatQuantity(speed * KMH_PER_METRE_PER_SECOND, 'km/h');
  const result = formatSpeed(groundSpeed);
  return {
    stem: {
      zh: `无人机真空速为${airspeed} m/s，正${wind.zh}${windSpeed} m/s，地速是${BLANK}。`,
      en: `A drone flies at a true airspeed of ${airspeed} m/s with a direct ${wind.en} of ${windSpeed} m/s. What is its ground speed?`,
    },
    result,
    working: {
      zh: `顺风加、逆风减，再把m/s换成km/h：${expression} × 3.6 = ${result}。`,
      en: `Add a tailwind or subtract a headwind, then convert to km/h: ${expression} × 3.6 = ${result}.`,
    },
    mistakes: [
      createMistake(
        formatSpeed(reversedGroundSpeed),
        '把加减弄反了',
        'applies the wind the wrong way',
      ),
      createMistake(
        formatSpeed(airspeed),
        '是空速，没有计入风',
        'is the airspeed, without the wind',
      ),
      createMistake(
        formatQuantity(groundSpeed, 'km/h'),
        '没有换算单位',
        'omits the unit conversion',
      ),
    ],
  };
}

function createLegDistance(random: Random): Calculation {
  const { airspeed, windSpeed, wind, groundSpeed, reversedGroundSpeed, expression } =
    pickLeg(random);
  const minutes = pickItem(random, [5, 10, 15, 20]);
  const formatDistance = (speed: number) => formatQuantity((speed * minutes * 60) / 1000, 'km');
  const result = formatDistance(groundSpeed);
  const equation = `${expression} × ${minutes} × 60 ÷ 1000 = ${result}`;
  return {
    stem: {
      zh: `无人机以${airspeed} m/s的真空速，在${windSpeed} m/s的正${wind.zh}中直线飞行${minutes}分钟，飞过的地面距离是${BLANK}。`,
      en: `A drone holds a true airspeed of ${airspeed} m/s in a direct ${wind.en} of ${windSpeed} m/s. How much ground does it cover in ${minutes} minutes?`,
    },
    result,
    working: {
      zh: `距离 = 地速 × 时间，地速按顺风加、逆风减：${equation}。`,
      en: `Distance is ground speed times time; add a tailwind or subtract a headwind: ${equation}.`,
    },
    mistakes: [
      createMistake(
        formatDistance(reversedGroundSpeed),
        '把加减弄反了',
        'applies the wind the wrong way',
      ),
      createMistake(formatDistance(airspeed), '是无风时的距离', 'is the distance in still air'),
      createMistake(
        formatDistance(windSpeed),
        '只是空气移动的距离',
        'is only how far the air moves',
      ),
    ],
  };
}

export const GROUND_SPEED_CALCULATIONS = [createGroundSpeed, createLegDistance];
