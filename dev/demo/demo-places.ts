import {
  createRandom,
  pickInteger,
  type Random,
  shuffleItems,
} from '@hoverbook/core/common/random';
import { LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import { offsetCoordinate } from '@hoverbook/core/geo/distance';
import { CITIES, type City } from '@hoverbook/core/geo/regions';
import { PLACE_KINDS, type PlaceKind } from '@hoverbook/core/places/place';
import { type PlaceInput, placeInputSchema } from '@hoverbook/core/places/place-input';
import { PlaceEntity } from '../../backend/src/places/place.entity';
import type { DemoContext } from './seed-demo-data';

const RANDOM_SEED = 6;
const FIRST_NON_MAINLAND_CODE = '710000';

const LARGE_CITIES = ['北京', '上海', '广州', '深圳', '成都', '杭州'];
const OTHER_CITIES = ['东莞', '佛山', '惠州', '苏州', '宁波', '洛阳', '绵阳', '桂林', '潍坊'];

const NAMES = [
  { zh: '云帆', en: 'Cloudsail' },
  { zh: '天际', en: 'Skyline' },
  { zh: '青鸟', en: 'Bluebird' },
  { zh: '长风', en: 'Tailwind' },
  { zh: '星野', en: 'Starfield' },
  { zh: '晨光', en: 'Daybreak' },
  { zh: '雨燕', en: 'Swift' },
  { zh: '远山', en: 'Ridge' },
];

const KIND_SETTINGS = {
  dealer: { zh: '无人机体验店', en: 'Drones', largeCityCount: 7 },
  repair: { zh: '维修中心', en: 'Repairs', largeCityCount: 5 },
  school: { zh: '飞行学院', en: 'Academy', largeCityCount: 5 },
};

const OTHER_BRAND_IDS = [
  'autel',
  'xag',
  'hoverair',
  'antigravity',
  'fimi',
  'hubsan',
  'potensic',
  'iflight',
  'geprc',
  'betafpv',
  'jouav',
  'yuneec',
  'ryze',
  'parrot',
  'skydio',
  'freefly',
  'holybro',
  'bitcraze',
];

function pickOfferings(random: Random, kind: PlaceKind) {
  if (kind === 'school') {
    return {
      licenceCategories: LICENCE_CATEGORIES.filter(
        (_, index) => index < 2 || pickInteger(random, 0, 3) === 0,
      ),
    };
  }
  const brandIds = shuffleItems(random, OTHER_BRAND_IDS).slice(0, pickInteger(random, 1, 3));
  return { brandIds: pickInteger(random, 0, 4) === 0 ? brandIds : ['dji', ...brandIds] };
}

function createCityPlaces(random: Random, city: City, kind: PlaceKind): PlaceInput[] {
  const settings = KIND_SETTINGS[kind];
  const placeCount = LARGE_CITIES.includes(city.name.zh) ? settings.largeCityCount : 1;
  // These two have the sea or Hong Kong on one side.
  const inlandBearing = { 深圳: 340, 海口: 180 }[city.name.zh];
  return shuffleItems(random, NAMES)
    .slice(0, placeCount)
    .map((name, index) => {
      const bearing = inlandBearing
        ? inlandBearing + pickInteger(random, -70, 70)
        : pickInteger(random, 0, 359);
      const streetNumber = pickInteger(random, 1, 299);
      return placeInputSchema.parse({
        kind,
        name: `示例·${name.zh}${settings.zh}`,
        // 000 is neither an area code nor an international prefix, so this reaches nobody.
        phone: `000-0000-${pickInteger(random, 1000, 9999)}`,
        address: `示例路 ${streetNumber} 号`,
        city: city.code,
        en: { name: `Sample ${name.en} ${settings.en}`, address: `${streetNumber} Sample Road` },
        ...offsetCoordinate(city.center, 2.5 * (index + 1), bearing),
        ...pickOfferings(random, kind),
      });
    });
}

/** Fictional places of each kind in every mainland capital and some other cities. */
export function createDemoPlaces(): PlaceInput[] {
  const random = createRandom(RANDOM_SEED);
  const cities = CITIES.filter(
    ({ code, name }) =>
      (code.endsWith('0100') && code < FIRST_NON_MAINLAND_CODE) ||
      [...LARGE_CITIES, ...OTHER_CITIES].includes(name.zh),
  );
  return cities.flatMap(city => PLACE_KINDS.flatMap(kind => createCityPlaces(random, city, kind)));
}

export async function seedDemoPlaces({ manager }: DemoContext): Promise<void> {
  await manager.insert(PlaceEntity, createDemoPlaces());
}
