import { formatBearing } from '../../common/angles';
import { pickInteger, pickItem, type Random } from '../../common/random';
import { BLANK, createMistake, type Calculation } from './calculation';

const POLYGONS = [
  { sideCount: 3, zh: '等边三角形', en: 'an equilateral triangle' },
  { sideCount: 5, zh: '正五边形', en: 'a regular pentagon' },
  { sideCount: 6, zh: '正六边形', en: 'a regular hexagon' },
];

const DIRECTIONS = [
  { sign: 1, operator: '+', zh: '顺时针', en: 'clockwise' },
  { sign: -1, operator: '−', zh: '逆时针', en: 'anticlockwise' },
];

/** The term that brings `degrees` back into 0-359, if one is needed. */
function formatWrapTerm(degrees: number): string {
  if (degrees < 0) return ' + 360';
  return degrees >= 360 ? ' − 360' : '';
}

/** Skips multiples of 45°, where a mirrored bearing equals another option. */
function pickBearing(random: Random): number {
  return pickInteger(random, 0, 7) * 45 + pickInteger(random, 1, 8) * 5;
}

function createReturnBearing(random: Random): Calculation {
  const bearing = pickBearing(random);
  const result = formatBearing(bearing + 180);
  const equation = `${bearing} ${bearing < 180 ? '+' : '−'} 180 = ${result}`;
  return {
    stem: {
      zh: `无人机位于起飞点的${formatBearing(bearing)}方位。无风时直线返航，应飞的航向是${BLANK}。`,
      en: `A drone is on a bearing of ${formatBearing(bearing)} from its take-off point. In still air, which heading brings it straight home?`,
    },
    result,
    working: {
      zh: `返航飞反方位，小于180°就加180°，否则减180°：${equation}。`,
      en: `Fly the reciprocal: add 180° to a bearing under 180°, otherwise subtract it: ${equation}.`,
    },
    mistakes: [
      createMistake(formatBearing(bearing), '会越飞越远', 'leads further away'),
      createMistake(
        formatBearing(360 - bearing),
        '误用了360°减方位',
        'subtracts the bearing from 360°',
      ),
      createMistake(
        formatBearing(180 - bearing),
        '误用了180°减方位',
        'subtracts the bearing from 180°',
      ),
    ],
  };
}

function createNextLegBearing(random: Random): Calculation {
  const bearing = pickBearing(random);
  const polygon = pickItem(random, POLYGONS);
  const direction = pickItem(random, DIRECTIONS);
  const exteriorAngle = 360 / polygon.sideCount;
  const interiorAngle = 180 - exteriorAngle;
  const nextBearing = bearing + direction.sign * exteriorAngle;
  const result = formatBearing(nextBearing);
  const equation = `${bearing} ${direction.operator} 360 ÷ ${polygon.sideCount}${formatWrapTerm(nextBearing)} = ${result}`;
  return {
    stem: {
      zh: `${direction.zh}飞${polygon.zh}航线，第一条边的航向为${formatBearing(bearing)}，第二条边的航向是${BLANK}。`,
      en: `A route runs ${direction.en} round ${polygon.en}. The first leg is on ${formatBearing(bearing)}. What is the bearing of the second?`,
    },
    result,
    working: {
      zh: `每个顶点转过一个外角，即360°除以边数，顺时针加、逆时针减：${equation}。`,
      en: `Each corner turns through the exterior angle, 360° over the number of sides, added clockwise and subtracted anticlockwise: ${equation}.`,
    },
    mistakes: [
      createMistake(
        formatBearing(bearing + direction.sign * interiorAngle),
        `误用了内角${interiorAngle}°`,
        `turns through the interior angle of ${interiorAngle}°`,
      ),
      createMistake(
        formatBearing(bearing - direction.sign * exteriorAngle),
        '转反了方向',
        'turns the wrong way',
      ),
    ],
  };
}

export const ROUTE_BEARING_CALCULATIONS = [createReturnBearing, createNextLegBearing];
