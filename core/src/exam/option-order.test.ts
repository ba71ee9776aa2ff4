import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQuestion } from '../../test/exam-factories';
import { createRandom } from '../common/random';
import { createOptionOrder } from './option-order';

function listOrders(overrides) {
  const question = createQuestion(overrides);
  const orders = Array.from({ length: 60 }, (_, seed) =>
    createOptionOrder(question, createRandom(seed)).join(''),
  );
  return [...new Set(orders)].sort();
}

test.each(['以上都对', '以上均不正确', '上述两项', '两者都是', '都不对', 'None of the above'])(
  '%s stays last (scenario 12)',
  option => {
    expect(listOrders({ options: ['升力', '阻力', option] })).toEqual(['012', '102']);
  },
);

test.each(['A和B', 'Ａ、Ｂ都对', 'AB均可', 'Both A and B'])(
  'the option %s stops the shuffle (scenario 12)',
  option => {
    expect(listOrders({ options: ['升力', '阻力', option] })).toEqual(['012']);
  },
);

test('120米以上 is an ordinary option (scenario 12)', () => {
  expect(listOrders({ options: ['50米', '100米', '120米以上'] })).toHaveLength(6);
});

test.each([
  '故选B。',
  '答案：Ｂ',
  '故选AC',
  'C项混淆了两个概念',
  '第二个选项错误',
  'So B is right.',
  'Option A confuses the two.',
  '故选b',
])('the explanation %s keeps the order that it refers to (scenario 13)', explanation => {
  expect(listOrders({ explanation })).toEqual(['012']);
});

test.each([
  'B类空域须申请',
  '放电倍率为30C',
  'CAAC 颁发',
  'A stall follows at 15 °C.',
  'Class B airspace',
])('the explanation %s does not stop the shuffle (scenario 13)', explanation => {
  expect(listOrders({ explanation })).toHaveLength(6);
});

test.each([
  ['位置③', '位置①', '位置②'],
  ['R点', 'P点', 'Q点'],
  ['②和③', '①和③', '①和④'],
])('the figure labels %s, %s and %s are shown in ascending order', (...options) => {
  expect(listOrders({ options })).toEqual(['120']);
});

test('sentences that mention figure labels are shuffled', () => {
  expect(listOrders({ options: ['①不变，②变短', '①变长，②不变', '①变长，②也变长'] })).toHaveLength(
    6,
  );
});

test('true stays before false', () => {
  expect(listOrders({ type: 'judge', options: ['正确', '错误'] })).toEqual(['01']);
});

test('every order is a permutation of the options', () => {
  const optionTexts = fc.array(fc.oneof(fc.string(), fc.constant('以上都对')), {
    minLength: 2,
    maxLength: 8,
  });
  fc.assert(
    fc.property(optionTexts, fc.nat(), (options, seed) => {
      const order = createOptionOrder(createQuestion({ options }), createRandom(seed));
      expect(order.sort()).toEqual([...options.keys()]);
    }),
  );
});
