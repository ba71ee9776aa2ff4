import { DAY_MS, getChinaDate } from '@hoverbook/core/common/time';
import { DAILY_QUOTAS, type QuotaKind } from '@hoverbook/core/nearby/quotas';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../platform/clock';

@Injectable()
export class QuotaService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Counts one use or throws a 429. One statement does both, so parallel requests cannot overshoot. */
  async consumeQuota(manager: EntityManager, userId: string, kind: QuotaKind): Promise<void> {
    const { limit, createRefusal } = DAILY_QUOTAS[kind];
    const countedRows = await manager.query<unknown[]>(
      `INSERT INTO daily_quotas AS quota (user_id, kind, quota_date, used_count)
       VALUES ($1, $2, $3, 1)
       ON CONFLICT (user_id, kind, quota_date)
         DO UPDATE SET used_count = quota.used_count + 1 WHERE quota.used_count < $4
       RETURNING used_count`,
      [userId, kind, this.clock.getToday(), limit],
    );
    if (countedRows.length === 0) throw createRefusal(limit);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteStaleQuotas(): Promise<void> {
    const yesterday = getChinaDate(this.clock.getTimeMs() - DAY_MS);
    await this.dataSource.query('DELETE FROM daily_quotas WHERE quota_date < $1', [yesterday]);
  }
}
