import { randomInt } from 'node:crypto';
import type { User } from '@hoverbook/core/account/user';
import type { Language } from '@hoverbook/core/common/language';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource, type FindOptionsWhere } from 'typeorm';
import { Clock } from '../platform/clock';
import { UserEntity } from './user.entity';

const NICKNAME_PREFIX = { zh: '飞手', en: 'Pilot ' };

@Injectable()
export class UserService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getUser(where: FindOptionsWhere<UserEntity>): Promise<User> {
    const user = await this.dataSource.manager.findOneBy(UserEntity, where);
    if (!user) throw commonRefusals.signInRequired();
    return { ...user, createdAt: user.createdAt.toISOString() };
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
