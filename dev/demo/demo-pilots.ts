import { type Scenario, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { DAY_MS } from '@hoverbook/core/common/time';
import { offsetCoordinate } from '@hoverbook/core/geo/distance';
import { findCityByName } from '@hoverbook/core/geo/regions';
import { type EntityManager, Like } from 'typeorm';
import { UserEntity } from '../../backend/src/account/user.entity';
import { savePilotLocation } from '../../backend/src/nearby/pilot-locations';
import type { DemoContext } from './seed-demo-data';

const HOME_CITY = '深圳';

const NICKNAMES_BY_OTHER_CITY = {
  北京: ['胡同口的风', '燕山测绘', '北纬四十度', '长城脚下', 'Beijing Ben', '模拟器常客'],
  上海: ['浦江夜航', '梧桐树梢', '滴水湖边', '阿拉爱飞', 'Harbour Hana', '佘山小队长'],
  成都: ['盖碗茶飞手', '龙泉山日出', '看得见雪山', '竹林穿越', 'Panda Props', '慢慢巡田'],
  杭州: ['钱塘追潮', '茶山低飞', '运河边的阿宁', '湘湖练习生', 'Lakeside Leo', '桂花与桨'],
};

const MODEL_IDS_BY_INTEREST: Record<string, string[]> = {
  aerial_photography: ['dji-mini-4-pro', 'dji-air-3s', 'autel-evo-lite-plus'],
  fpv_racing: ['dji-avata-2', 'geprc-mark5-o4-pro-dc', 'betafpv-air65'],
  film: ['dji-mavic-4-pro', 'dji-inspire-3', 'dji-mavic-3-pro'],
  surveying_mapping: ['dji-mavic-3e', 'dji-phantom-4-rtk'],
  security_monitoring: ['dji-matrice-4t', 'autel-evo-max-4t'],
  powerline_inspection: ['dji-matrice-30t', 'dji-flip'],
  agri_forestry_spraying: ['dji-agras-t50', 'xag-p100-pro'],
  logistics: ['dji-flycart-30', 'dji-mini-5-pro'],
  emergency_firefighting: ['dji-matrice-350-rtk', 'hoverair-x1-pro'],
  research_education: ['ryze-tello', 'dji-neo'],
} satisfies Record<Scenario, string[]>;

/** Distance and bearing from the city's centre: on land in each city, and some in each radius. */
const POSITION_OFFSETS: [distanceKm: number, bearingDegrees: number][] = [
  [2.5, 320],
  [3.2, 20],
  [4.6, 285],
  [1.4, 70],
  [11, 300],
  [27, 305],
  [3.4, 300],
  [5.2, 345],
  [6.5, 270],
  [6, 75],
  [9, 40],
  [13, 272],
  [12, 350],
  [17, 280],
  [15, 20],
  [18, 78],
  [20, 320],
  [24, 355],
  [28, 45],
  [34, 60],
  [33, 320],
  [41, 82],
  [7.5, 310],
  [2, 250],
];

function pickModelIds(interests: string[], index: number): string[] {
  return interests.flatMap(interest => {
    const modelIds = MODEL_IDS_BY_INTEREST[interest] ?? [];
    return modelIds[index % modelIds.length] ?? [];
  });
}

/** Turns sharing on for the demo members, and adds members in other cities. */
export async function seedDemoPilots({ manager, nowMs, users }: DemoContext): Promise<void> {
  const members = users.filter(user => user.role !== 'editor');
  for (const [index, { id, interests }] of members.entries()) {
    const ownedModelIds = pickModelIds(interests, index);
    await manager.update(
      UserEntity,
      { id },
      { city: HOME_CITY, ownedModelIds, shareLocation: true },
    );
  }

  const otherMembers = Object.entries(NICKNAMES_BY_OTHER_CITY)
    .flatMap(([city, nicknames]) => nicknames.map(nickname => ({ city, nickname })))
    .map((member, index) => {
      const interests = SCENARIOS.filter((_, scenarioIndex) => scenarioIndex === index % 7);
      return {
        ...member,
        email: `nearby${index + 1}@hoverbook.test`,
        interests,
        ownedModelIds: pickModelIds(interests, index),
        shareLocation: true,
        createdAt: new Date(nowMs - (20 + index * 11) * DAY_MS),
      };
    });
  await manager.insert(UserEntity, otherMembers);
}

/** Runs at every start, because a location expires after seven days. */
export async function refreshDemoLocations(manager: EntityManager): Promise<void> {
  for (const cityName of [HOME_CITY, ...Object.keys(NICKNAMES_BY_OTHER_CITY)]) {
    const city = findCityByName(cityName);
    if (!city) throw new Error(`No city is named ${cityName}`);
    const pilots = await manager.find(UserEntity, {
      where: { city: cityName, email: Like('%@hoverbook.test'), shareLocation: true },
      order: { createdAt: 'DESC' },
    });
    for (const [index, { id }] of pilots.entries()) {
      const offset = POSITION_OFFSETS[index];
      if (!offset) break;
      await savePilotLocation(manager, id, offsetCoordinate(city.center, ...offset), new Date());
    }
  }
}
