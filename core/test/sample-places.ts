import { placeInputSchema } from '../src/places/place-input';

const SAMPLE_ROWS = [
  ['dealer', '示例湾区店', 'Bay Drones', '深圳', 22.54, 114.05, ['dji'], []],
  ['dealer', '示例山景店', 'Hill Drones', '深圳', 22.62, 113.9, ['dji', 'autel'], []],
  ['dealer', '示例珠江店', 'River Drones', '广州', 23.12, 113.3, ['autel'], []],
  ['dealer', '示例城门店', 'Gate Drones', '北京', 39.9075, 116.3913, ['dji'], []],
  ['repair', '示例 100% 快修', 'Quick Fix', '深圳', 22.56, 114.1, ['dji'], []],
  ['school', '示例旋翼学校', 'Rotor School', '深圳', 22.7, 114.2, [], ['multirotor-vlos']],
  [
    'school',
    '示例长空学校',
    'Wing School',
    '成都',
    30.6,
    104,
    [],
    ['multirotor-vlos', 'vtol-bvlos'],
  ],
];

/** The in-memory server's places. The contract suite gives the backend the same ones. */
export const SAMPLE_PLACES = SAMPLE_ROWS.map(
  ([kind, name, englishName, city, lat, lng, brandIds, licenceCategories], index) => ({
    id: `00000000-0000-4000-8000-00000000000${index + 1}`,
    ...placeInputSchema.parse({
      kind,
      name,
      city,
      lat,
      lng,
      brandIds,
      licenceCategories,
      phone: `000-0000-000${index + 1}`,
      address: `示例路 ${index + 1} 号`,
      en: { name: englishName, address: `${index + 1} Sample Road` },
    }),
  }),
);
