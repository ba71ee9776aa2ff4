import { randomInt } from 'node:crypto';
import type { User } from '@hoverbook/core/account/user';
import type { Language } from '@hoverbook/core/common/language';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { createIsoTimeSql } from '../database/sql-fragments';
import { Clock } from '../platform/clock';
import { UserEntity } from './user.entity';

const NICKNAME_PREFIX = { zh: '飞手', en: 'Pilot ' };

const USER_COLUMNS = `id, email, nickname, needs_nickname AS "needsNickname",
  avatar_url AS "avatarUrl", role, city, owned_model_ids AS "ownedModelIds", interests,
  share_location AS "shareLocation", ${createIsoTimeSql('created_at')} AS "createdAt"`;

@Injectable()
export class UserService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getUser(key: { id: string } | { email: string }): Promise<User> {
    const conditionSql = 'id' in key ? 'id = :id' : 'email = :email';
    const sql = `SELECT ${USER_COLUMNS} FROM users WHERE ${conditionSql}`;
    const [user] = await runNamedQuery<User[]>(this.dataSource, sql, key);
    if (!user) throw commonRefusals.signInRequired();
    return user;
  }

  /** The generated nickname is random because one derived from `email` would disclose it. */
  async findOrCreateUser(email: string, language: Language): Promise<User> {
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(UserEntity)
      .values({
        email,
        nickname: `${NICKNAME_PREFIX[language]}${randomInt(1000, 10_000)}`,
        needsNickname: true,
        createdAt: this.clock.getDate(),
      })
      .orIgnore()
      .execute();
    return this.getUser({ email });
  }

  async grantEditorRole(email: string): Promise<void> {
    const { id } = await this.findOrCreateUser(email, 'zh');
    await this.dataSource.manager.update(UserEntity, { id }, { role: 'editor' });
  }
}
