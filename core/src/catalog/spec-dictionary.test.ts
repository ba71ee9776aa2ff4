import { expect, test } from 'vitest';
import { formatSpecValue } from './spec-dictionary';

test('a number shows with its unit in each language', () => {
  expect(formatSpecValue('maxFlightTimeMin', 34, 'zh')).toBe('34 分钟');
  expect(formatSpecValue('maxFlightTimeMin', 34, 'en')).toBe('34 min');
});

test('a count shows without a unit', () => {
  expect(formatSpecValue('batteryCount', 2, 'en')).toBe('2');
});

test('weights switch to kilograms at 10 kg', () => {
  expect(formatSpecValue('takeoffWeightG', 9999, 'en')).toBe('9999 g');
  expect(formatSpecValue('takeoffWeightG', 10_000, 'en')).toBe('10 kg');
});

test('a known text value is translated', () => {
  expect(formatSpecValue('sensor', 'full-frame', 'zh')).toBe('全画幅');
});

test.each(['1/1.3″', 'constructor'])('the text value %s shows as entered', value => {
  expect(formatSpecValue('sensor', value, 'zh')).toBe(value);
});
