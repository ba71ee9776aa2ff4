import { SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { DAY_MS } from '@hoverbook/core/common/time';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../../backend/src/account/user.entity';
import { TEST_LOGINS } from '../test-logins';

const FICTIONAL_NICKNAMES = [
  '云端阿杰',
  '追光的小鹿',
  '海风航拍',
  '八字练习生',
  '山野飞手',
  '穿越机老K',
  '植保小周',
  '夜航星',
  '巡线员大刘',
  '低空慢慢飞',
  '橘子汽水',
  '三桨叶',
  '湾区追云人',
  '悬停一下',
  'Skyline Sam',
  'Nora Aerial',
  'Ridge Runner',
  '风向袋',
  '南山飞友',
  '小满的镜头',
];

/** Inserts the test logins, then fictional members that fill lists and feeds. */
export function insertDemoUsers(manager: EntityManager, nowMs: number): Promise<UserEntity[]> {
  const fictionalMembers = FICTIONAL_NICKNAMES.map((nickname, index) => ({
    email: `pilot${index + 1}@hoverbook.test`,
    nickname,
  }));
  const users = [...TEST_LOGINS, ...fictionalMembers].map((user, index) =>
    manager.create(UserEntity, {
      ...user,
      interests: SCENARIOS.filter((_, scenarioIndex) => scenarioIndex % 5 === index % 5),
      createdAt: new Date(nowMs - (30 + index * 9) * DAY_MS),
    }),
  );
  return manager.save(users);
}
