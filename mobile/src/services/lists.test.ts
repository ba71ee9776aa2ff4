import { splitIntoBatches } from './lists';

const getLength = (text: string) => text.length;

test('a batch fills up to maxSize before the next one starts', () => {
  expect(splitIntoBatches(['a', 'bb', 'c', 'd'], 3, getLength)).toEqual([
    ['a', 'bb'],
    ['c', 'd'],
  ]);
});

test('an item larger than maxSize gets a batch of its own', () => {
  expect(splitIntoBatches(['a', 'bbbb', 'c'], 3, getLength)).toEqual([['a'], ['bbbb'], ['c']]);
});
