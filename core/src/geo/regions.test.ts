import { expect, test } from 'vitest';
import {
  CITIES,
  findCityByName,
  findNearestCity,
  findProvinceByName,
  listCities,
  PROVINCES,
  searchCities,
} from './regions';

test('each of the 34 provinces has a city', () => {
  expect(PROVINCES.filter(province => listCities(province.code).length > 0)).toHaveLength(34);
});

test('no two cities share a center', () => {
  expect(CITIES.filter(city => findNearestCity(city.center) !== city)).toEqual([]);
});

test('the city nearest West Lake is Hangzhou', () => {
  expect(findNearestCity({ lat: 30.245, lng: 120.14 }).name).toEqual({
    zh: '杭州',
    en: 'Hangzhou',
  });
});

test.each(['610100', '西安市', ' 西 安 ', "Xi'an", 'Xi’an City', 'ＸＩＡＮ'])(
  '"%s" names the city 610100',
  name => expect(findCityByName(name)?.code).toBe('610100'),
);

test.each(['延边', '延边州', '延边朝鲜族自治州'])('"%s" names the prefecture 222400', name => {
  expect(findCityByName(name)?.code).toBe('222400');
});

test('every official name finds its own city', () => {
  expect(CITIES.filter(city => findCityByName(city.officialName) !== city)).toEqual([]);
});

test('an English name of two cities needs a province', () => {
  expect(findCityByName('Suzhou')).toBeUndefined();
  expect(findCityByName('Suzhou', '340000')?.officialName).toBe('宿州市');
});

test.each(['广西', '广西壮族自治区', 'guangxi'])('"%s" names the province 450000', name => {
  expect(findProvinceByName(name)?.code).toBe('450000');
});

test.each(['哈尔', 'harb', 'haer'])('searching for "%s" finds Harbin', query => {
  expect(searchCities(query).map(city => city.name.en)).toEqual(['Harbin']);
});

test('searching for a province lists its cities', () => {
  expect(searchCities('宁夏')).toEqual(listCities('640000'));
});
