import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { createIssueOptions } from '../common/schemas';
import type { Coordinate } from './coordinate';
import { findNearest } from './distance';
import regionData from './region-data.json' with { type: 'json' };

export interface Province {
  /** The six-digit GB/T 2260 code. */
  code: string;
  /** The full Chinese name, such as 广西壮族自治区. */
  officialName: string;
  /** The short name to show, such as 广西. */
  name: LocalizedText;
}

export interface City extends Province {
  provinceCode: string;
  pinyin: string;
  center: Coordinate;
}

type ProvinceRow = [code: string, officialName: string, zh: string, en: string];
type CityRow = [...ProvinceRow, pinyin: string, lat: number, lng: number];

export const PROVINCES: readonly Province[] = (regionData.provinces as ProvinceRow[]).map(
  ([code, officialName, zh, en]) => ({ code, officialName, name: { zh, en } }),
);

export const CITIES: readonly City[] = (regionData.cities as CityRow[]).map(
  ([code, officialName, zh, en, pinyin, lat, lng]) => ({
    code,
    officialName,
    name: { zh, en },
    provinceCode: `${code.slice(0, 2)}0000`,
    pinyin,
    center: { lat, lng },
  }),
);

const provincesByCode = new Map(PROVINCES.map(province => [province.code, province]));
const citiesByCode = new Map(CITIES.map(city => [city.code, city]));

const findProvince = (code: string) => provincesByCode.get(code);
export const findCity = (code: string) => citiesByCode.get(code);

export const cityCodeSchema = z
  .string()
  .refine(
    code => citiesByCode.has(code),
    createIssueOptions({ zh: '没有这个城市代码', en: 'No city has this code' }),
  );

export function getProvince(city: City): Province {
  const province = findProvince(city.provinceCode);
  if (!province) throw new Error(`No province has the code ${city.provinceCode}`);
  return province;
}

export function listCities(provinceCode: string): City[] {
  return CITIES.filter(city => city.provinceCode === provinceCode);
}

/** The city whose center is nearest, which near a boundary may be the neighbouring one. */
export function findNearestCity(coordinate: Coordinate): City {
  return findNearest(CITIES, coordinate);
}

/** Ignores case, width, accents, spaces and punctuation: "Xi’an" and "ＸＩＡＮ" give one key. */
function createNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^0-9a-z\u4e00-\u9fff]/g, '');
}

function listNameKeys({ code, officialName, name }: Province): string[] {
  const abbreviations = officialName.endsWith('自治州') ? [`${name.zh}州`] : [];
  return [code, officialName, name.zh, createNameKey(name.en), ...abbreviations];
}

const provinceIndex = PROVINCES.map(province => ({ province, keys: listNameKeys(province) }));
const cityIndex = CITIES.map(city => ({ city, keys: [...listNameKeys(city), city.pinyin] }));

/** Accepts the code, the official or short Chinese name, or the English name. */
export function findProvinceByName(name: string): Province | undefined {
  const key = createNameKey(name).replace(/province$/, '');
  return provinceIndex.find(({ keys }) => keys.includes(key))?.province;
}

/** Every city with this code or name. Some English names, such as Suzhou, belong to two. */
export function listCitiesByName(name: string): City[] {
  const key = createNameKey(name).replace(/city$/, '');
  return cityIndex.filter(({ keys }) => keys.includes(key)).map(({ city }) => city);
}

/** Undefined when `name` is unknown, or matches two cities and `provinceCode` is not given. */
export function findCityByName(name: string, provinceCode?: string): City | undefined {
  const matches = listCitiesByName(name).filter(
    city => provinceCode === undefined || city.provinceCode === provinceCode,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Cities whose Chinese, English or pinyin name starts with `query`, then a named province's. */
export function searchCities(query: string): City[] {
  const prefix = createNameKey(query);
  if (prefix === '') return [];
  const matches = cityIndex
    .filter(({ keys }) => keys.some(key => key.startsWith(prefix)))
    .map(({ city }) => city);
  const province = findProvinceByName(query);
  return [...new Set([...matches, ...(province ? listCities(province.code) : [])])];
}
