import { expect, test } from 'vitest';
import { createSheet, listMessages } from '../../../test/import-sources';
import { createTemplateHeader } from '../templates';
import { parsePlaces } from './parse-places';

const ROW = {
  类型: '经销商',
  名称: '示例航模店',
  电话: '0755-00000001',
  城市: '深圳',
  地址: '示例路1号',
  纬度: '22.5431',
  经度: '114.0579',
};
const CONTEXT = { brandIdsByName: new Map([['大疆', 'dji']]) };

function parseRow(overrides, context = {}) {
  const cells = Object.entries({ ...ROW, ...overrides }).filter(([, value]) => value !== undefined);
  const rows = [cells.map(([title]) => title), cells.map(([, value]) => value)];
  return parsePlaces([createSheet(rows)], { ...CONTEXT, ...context });
}

test.each([
  ['a decimal comma', { 纬度: '22,5431' }],
  ['full-width digits', { 纬度: '２２．５４３１', 电话: '（０７５５）00000001' }],
  ['both coordinates in one cell', { 纬度: undefined, 经度: undefined, 坐标: '114.0579, 22.5431' }],
  ['a phone protected as text', { 电话: '="0755-00000001"' }],
])('reads a row with %s', (_, overrides) => {
  expect(parseRow(overrides)).toMatchObject([
    { place: { lat: 22.5431, lng: 114.0579, phone: '0755-00000001' } },
  ]);
});

test.each([
  ['a phone without its leading zero', { 电话: '75500000001' }, 'lost digits'],
  ['a phone in scientific notation', { 电话: '1.38E+10' }, 'lost digits'],
  ['swapped coordinates', { 纬度: '114.0579', 经度: '22.5431' }, 'swapped'],
  ['an unknown city', { 城市: '南山区' }, 'City: Unknown city'],
  ['an unknown kind', { 类型: '咖啡馆' }, 'Kind: "咖啡馆" is not recognised'],
  ['no kind', { 类型: '' }, 'The row has no kind'],
])('refuses a row with %s', (_, overrides, expectedMessage) => {
  expect(listMessages(parseRow(overrides))).toEqual([
    [2, 'refused', expect.stringContaining(expectedMessage)],
  ]);
});

test('a row without a kind takes the chosen one', () => {
  expect(parseRow({ 类型: '' }, { defaultKind: 'school' })[0].place.kind).toBe('school');
});

test('a title may name the datum', () => {
  expect(parseRow({ 经度: undefined, '经度（高德）': '114.0579' })[0].place.datum).toBe('gcj02');
});

test('an unknown brand is reported and the others are kept', () => {
  expect(parseRow({ 品牌: '大疆、无名' })).toMatchObject([
    { place: { brandIds: ['dji'] } },
    { outcome: 'note', message: { en: expect.stringContaining('无名') } },
  ]);
});

test.each(['zh', 'en'])('the %s template leaves an empty datum to the editor', language => {
  const row = ['school', '示例航校', '010-00000001', '北京', '北京', '示例路2号', '39.9', '116.4'];
  expect(
    parsePlaces([createSheet([createTemplateHeader('places', language), row])], CONTEXT),
  ).toMatchObject([{ place: { kind: 'school', datum: undefined } }]);
});
