import { randomBytes } from 'node:crypto';
import type { Role } from '@hoverbook/core/account/user';
import { DAY_MS } from '@hoverbook/core/common/time';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, LessThan } from 'typeorm';
import type { Member } from '../http/request-values';
import { Clock } from '../platform/clock';
import { publishNotification } from '../realtime/notifications';
import { hashSecret } from './hash-secret';
import { SessionEntity } from './session.entity';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MS = 365 * DAY_MS;

@Injectable()
export class SessionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Returns the bearer token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.dataSource.manager.insert(SessionEntity, {
      tokenHash: hashSecret(token),
      userId,
      expiresAt: new Date(this.clock.getTimeMs() + SESSION_LIFETIME_MS),
    });
    return token;
  }

  async findMember(token: string): Promise<Member | undefined> {
    const tokenHash = hashSecret(token);
    // Every signed-in request runs this. A join takes longer to plan than the subquery does.
    const [user]: { id: string; role: Role }[] = await this.dataSource.query(
      `SELECT user_id AS id, (SELECT role FROM users WHERE users.id = user_id) FROM sessions
       WHERE token_hash = $1 AND expires_at > $2`,
      [tokenHash, this.clock.getDate()],
    );
    return user && { ...user, tokenHash };
  }

  endSession(tokenHash: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await manager.delete(SessionEntity, { tokenHash });
      await publishNotification(manager, { kind: 'sessionEnded', tokenHash });
    });
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredSessions(): Promise<void> {
    const expiresAt = LessThan(this.clock.getDate());
    await this.dataSource.manager.delete(SessionEntity, { expiresAt });
  }
}
