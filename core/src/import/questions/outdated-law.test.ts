import { expect, test } from 'vitest';
import { findOutdatedRule } from './outdated-law';

const findRuleId = (stem, correctOption, wrongOption = '其他') =>
  findOutdatedRule({ type: 'single', stem, options: [correctOption, wrongOption], answer: [0] })
    ?.id;

test.each([
  ['weight-classes', '轻型无人机的空机重量上限是多少？', '116 kg'],
  ['weight-classes', '空机重量5千克的无人机属于哪一类？', '微型'],
  ['roman-classes', '起飞全重20千克的无人机属于', 'Ⅲ类'],
  ['licence-levels', '无人机执照分为哪些等级？', '驾驶员、机长、教员'],
  ['aopa-certificate', '谁签发无人机合格证？', '中国 AOPA'],
  ['licence-validity', '无人机执照的有效期是', '两年'],
  ['criminal-record', '申请执照须几年内无犯罪记录？', '3年'],
  ['registration-threshold', '多重的无人机须实名登记？', '250克以上'],
  ['application-deadline', '飞行计划须在前一天几点前申请？', '１５时'],
  ['urgent-application', '紧急任务最迟提前多久申请？', '1小时'],
  ['airspace-classes', '我国空域分为', 'A、B、C、D四类'],
  ['airspace-classes', '低空空域分为', '管制空域、监视空域和报告空域'],
  ['geofence-classes', '哪些无人机须有电子围栏？', 'Ⅲ、Ⅳ类'],
  ['data-retention', '飞行数据须保存多久？', '三个月'],
  ['aviation-law-date', '《民用航空法》何时施行？', '1996年3月1日'],
  ['radio-bands', '无人机可用哪个频段？', '840.5～845 MHz'],
])('finds %s in “%s”', (expectedId, stem, correctOption) => {
  expect(findRuleId(stem, correctOption)).toBe(expectedId);
});

test('an old value in a wrong option matches no rule', () => {
  expect(findRuleId('无人机执照的有效期是', '6年', '2年')).toBeUndefined();
});

test('an old value picked as the false statement matches no rule', () => {
  expect(findRuleId('下列说法错误的是', '执照有效期为2年')).toBeUndefined();
});

test('an old statement that is marked false matches no rule', () => {
  const question = {
    type: 'judge',
    stem: '执照的有效期是2年。',
    options: ['正确', '错误'],
    answer: [1],
  };
  expect(findOutdatedRule(question)).toBeUndefined();
});
