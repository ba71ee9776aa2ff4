import { pickInteger, pickItem, type Random } from '../../common/random';
import { BLANK, createMistake, formatQuantity, type Calculation } from './calculation';

// The stem prints the rounded cosine, and the result is computed from that same value.
const BANK_ANGLES = [
  { degrees: 30, cosine: 0.87 },
  { degrees: 35, cosine: 0.82 },
  { degrees: 40, cosine: 0.77 },
  { degrees: 45, cosine: 0.71 },
  { degrees: 50, cosine: 0.64 },
  { degrees: 55, cosine: 0.57 },
  { degrees: 60, cosine: 0.5 },
];

function createTurnLift(random: Random): Calculation {
  const { degrees, cosine } = pickItem(random, BANK_ANGLES);
  const weightNewtons = pickInteger(random, 6, 24) * 10;
  const result = formatQuantity(weightNewtons / cosine, 'N', 0);
  return {
    stem: {
      zh: `重${weightNewtons} N的无人机以${degrees}°坡度做水平协调转弯（cos ${degrees}°取${cosine}），所需升力约为${BLANK}。`,
      en: `A drone weighing ${weightNewtons} N makes a level, balanced turn at ${degrees}° of bank (take cos ${degrees}° as ${cosine}). About how much lift does it need?`,
    },
    result,
    working: {
      zh: `载荷因数 n = 1 ÷ cos(坡度)，升力是重力的n倍：${weightNewtons} ÷ ${cosine} ≈ ${result}。`,
      en: `The load factor n is 1 ÷ cos(bank), and lift is n times the weight: ${weightNewtons} ÷ ${cosine} ≈ ${result}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(weightNewtons * cosine, 'N', 0),
        '把除以余弦算成了乘以余弦',
        'multiplies by the cosine instead of dividing',
      ),
      createMistake(
        formatQuantity(weightNewtons, 'N'),
        '只够维持平直飞行',
        'is enough only for straight and level flight',
      ),
      createMistake(
        formatQuantity(weightNewtons / cosine ** 2, 'N', 0),
        '把载荷因数多乘了一次',
        'applies the load factor twice',
      ),
      createMistake(
        formatQuantity(weightNewtons / cosine + weightNewtons, 'N', 0),
        '又加了一次重力，而载荷因数已包含它',
        'adds the weight, which the load factor already includes',
      ),
    ],
  };
}

function createTurnStallSpeed(random: Random): Calculation {
  const { degrees, cosine } = pickItem(random, BANK_ANGLES);
  const stallSpeed = pickInteger(random, 10, 22);
  const result = formatQuantity(stallSpeed / Math.sqrt(cosine), 'm/s');
  const equation = `${stallSpeed} × √(1 ÷ ${cosine}) ≈ ${result}`;
  return {
    stem: {
      zh: `飞机平飞失速速度为${stallSpeed} m/s，以${degrees}°坡度做水平协调转弯（cos ${degrees}°取${cosine}）时，失速速度约为${BLANK}。`,
      en: `An aeroplane stalls at ${stallSpeed} m/s with wings level. About what is its stall speed in a level, balanced turn at ${degrees}° of bank (take cos ${degrees}° as ${cosine})?`,
    },
    result,
    working: {
      zh: `载荷因数 n = 1 ÷ cos(坡度)，失速速度变为√n倍：${equation}。`,
      en: `The load factor n is 1 ÷ cos(bank), and stall speed grows by √n: ${equation}.`,
    },
    mistakes: [
      createMistake(
        formatQuantity(stallSpeed / cosine, 'm/s'),
        '忘了开平方',
        'omits the square root',
      ),
      createMistake(
        formatQuantity(stallSpeed / cosine ** 2, 'm/s'),
        '把开平方算成了平方',
        'squares the load factor instead of taking its root',
      ),
      createMistake(
        formatQuantity(stallSpeed, 'm/s'),
        '忽略了坡度：不变的是临界迎角，不是失速速度',
        'ignores the bank: the stalling angle stays the same, but the speed does not',
      ),
      createMistake(
        formatQuantity(stallSpeed * Math.sqrt(cosine), 'm/s'),
        '把余弦本身当成了载荷因数',
        'takes the cosine itself for the load factor',
      ),
    ],
  };
}

export const LOAD_FACTOR_CALCULATIONS = [createTurnLift, createTurnStallSpeed];
