import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQuestionInput } from '../../test/exam-factories';
import { mergeChanges } from './merge-changes';

const modelArbitrary = fc.record({
  name: fc.string(),
  aliases: fc.array(fc.string()),
  specs: fc.dictionary(fc.constantFrom('tankL', 'ceilingM', 'batteryWh'), fc.nat(3)),
});

test('changes to different fields are both kept', () => {
  const base = { name: 'Mini', specs: { tankL: 1, ceilingM: 1, batteryWh: 1 } };
  const local = { name: 'Mini', specs: { tankL: 2, ceilingM: 1 } };
  const remote = { name: 'Mini 2', specs: { tankL: 1, ceilingM: 3, batteryWh: 1 } };
  expect(mergeChanges('models', { base, local, remote })).toStrictEqual({
    name: 'Mini 2',
    specs: { tankL: 2, ceilingM: 3 },
  });
});

test('the local value wins where both sides changed a field', () => {
  const versions = { base: { name: 'A' }, local: { name: 'B' }, remote: { name: 'C' } };
  expect(mergeChanges('brands', versions)).toEqual({ name: 'B' });
});

test('a corrected answer keeps the options that it was chosen from', () => {
  const base = createQuestionInput({ options: ['甲', '乙', '丙'], answer: [0] });
  const local = { ...base, answer: [1] };
  const remote = { ...base, options: ['甲', '丙', '乙'], explanation: '新解析' };
  expect(mergeChanges('questions', { base, local, remote })).toEqual({
    ...local,
    explanation: '新解析',
  });
});

test('when only one side changed, the merge equals that side', () => {
  fc.assert(
    fc.property(modelArbitrary, modelArbitrary, (base, changed) => {
      expect(mergeChanges('models', { base, local: changed, remote: base })).toEqual(changed);
      expect(mergeChanges('models', { base, local: base, remote: changed })).toEqual(changed);
    }),
  );
});
