// Writes core/src/geo/region-data.json: GB/T 2260 names and codes, joined with GeoNames coordinates.
import { areaList } from '@vant/area-data';
import { ENGLISH_NAMES, SEAT_NAMES } from './city-exceptions';
import { createLatinKey, PROVINCE_SOURCES, readSettlements, romanizeName } from './gazetteer';
import { writeJsonFile } from './write-json-file';

const OUTPUT_URL = new URL('../../core/src/geo/region-data.json', import.meta.url);

const ETHNIC_GROUPS = '朝鲜|土家|苗|藏|羌|彝|布依|侗|哈尼|壮|傣|白|景颇|傈僳|回|蒙古';
const SUFFIX_PATTERN = new RegExp(
  `(省|市|地区|盟|特别行政区|(壮族|回族|维吾尔)?自治区|((${ETHNIC_GROUPS})族|蒙古|柯尔克孜|哈萨克)+自治州)$`,
);

const removeSuffix = (officialName: string) => officialName.replace(SUFFIX_PATTERN, '');

/** Prefectures, and the county-level cities that a province governs directly (codes xx90xx). */
function listCityNames(): [code: string, officialName: string][] {
  const prefectures = Object.entries(areaList.city_list);
  const directCities = Object.entries(areaList.county_list).filter(([code]) => /^..90/.test(code));
  const specialRegions = Object.entries({ 810100: '香港特别行政区', 820100: '澳门特别行政区' });
  return [...prefectures, ...directCities, ...specialRegions]
    .filter(([, officialName]) => SUFFIX_PATTERN.test(officialName))
    .sort(([first], [second]) => first.localeCompare(second));
}

const settlements = readSettlements();

function findSeat(cityCode: string, seatName: string) {
  const matches = settlements.filter(
    settlement =>
      settlement.provinceCode.startsWith(cityCode.slice(0, 2)) &&
      createLatinKey(settlement.name) === createLatinKey(seatName),
  );
  return matches.find(match => match.admin2 === cityCode.slice(0, 4)) ?? matches[0];
}

const provinces = Object.entries(areaList.province_list).map(([code, officialName]) => [
  code,
  officialName,
  removeSuffix(officialName),
  PROVINCE_SOURCES[code.slice(0, 2)]?.[0],
]);

const cities = listCityNames().flatMap(([code, officialName]) => {
  const chineseName = removeSuffix(officialName);
  const englishName = ENGLISH_NAMES[chineseName] ?? romanizeName(chineseName);
  const seat = findSeat(code, SEAT_NAMES[chineseName] ?? englishName);
  if (!seat) {
    console.warn(`Skipped ${code} ${officialName}: GeoNames has no settlement ${englishName}`);
    return [];
  }
  const pinyinName = createLatinKey(romanizeName(chineseName).replace('ü', 'v'));
  return [[code, officialName, chineseName, englishName, pinyinName, seat.lat, seat.lng]];
});

await writeJsonFile(OUTPUT_URL, { provinces, cities });
console.log(`Wrote ${provinces.length} provinces and ${cities.length} cities`);
