import { randomInt } from 'node:crypto';
import { signInRefusals } from '@hoverbook/core/account/refusals';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODE_RESEND_DELAY_MS,
  MAX_CODES_PER_DAY,
  MAX_FAILURES_PER_CODE,
  MAX_FAILURES_PER_DAY,
} from '@hoverbook/core/account/sign-in';
import type { Language } from '@hoverbook/core/common/language';
import { DAY_MS, getChinaDate, SECOND_MS } from '@hoverbook/core/common/time';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { Clock } from '../platform/clock';
import { serializeError } from '../platform/logging';
import { CodeSender } from './code-sender';
import { hashSecret } from './hash-secret';
import { SignInCodeEntity } from './sign-in-code.entity';

type CodeState = Pick<SignInCodeEntity, 'codeHash' | 'sentAt' | 'codeFailureCount'>;

const hashCode = (email: string, code: string) => hashSecret(`${email}:${code}`);

@Injectable()
export class SignInCodeService {
  private readonly logger = new Logger();

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly codeSender: CodeSender,
  ) {}

  async sendCode(email: string, language: Language): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = hashCode(email, code);
    const previousCode = await this.replaceCode(email, codeHash);
    try {
      await this.codeSender.sendCode(email, code, language);
    } catch (error) {
      this.logger.error({ event: 'code_delivery_failed', error: serializeError(error) });
      // An undelivered code must not use the quota, start the resend delay or cancel a delivered one.
      await this.dataSource.manager.update(
        SignInCodeEntity,
        { email, codeHash },
        { ...previousCode, dailyCodeCount: () => 'daily_code_count - 1' },
      );
      throw signInRefusals.mailUnavailable();
    }
  }

  /** Uses up the address's code, or throws a refusal after counting the failure. */
  async redeemCode(email: string, code: string): Promise<void> {
    const isCorrect = await this.dataSource.transaction(async manager => {
      const row = await this.lockAddress(manager, email);
      const isUsable =
        row.codeHash !== null &&
        this.getCodeAgeMs(row) < CODE_LIFETIME_MS &&
        row.codeFailureCount < MAX_FAILURES_PER_CODE;
      if (!isUsable) throw signInRefusals.expiredCode();

      const isMatch = row.codeHash === hashCode(email, code);
      if (isMatch) {
        row.codeHash = null;
      } else {
        row.codeFailureCount += 1;
        row.dailyFailureCount += 1;
      }
      await manager.update(SignInCodeEntity, { email }, row);
      return isMatch;
    });
    // Thrown after the commit, because a rollback would discard the failure count.
    if (!isCorrect) throw signInRefusals.wrongCode();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteStaleCodes(): Promise<void> {
    const yesterday = getChinaDate(this.clock.getTimeMs() - DAY_MS);
    await this.dataSource.manager.delete(SignInCodeEntity, { quotaDate: LessThan(yesterday) });
  }

  /** Stores `codeHash` as the address's code, and returns the state of the code that it replaces. */
  private replaceCode(email: string, codeHash: string): Promise<CodeState> {
    return this.dataSource.transaction(async manager => {
      const row = await this.lockAddress(manager, email);
      if (row.dailyCodeCount >= MAX_CODES_PER_DAY) throw signInRefusals.dailyLimit();
      const waitMs = CODE_RESEND_DELAY_MS - this.getCodeAgeMs(row);
      if (waitMs > 0) throw signInRefusals.resendTooSoon(Math.ceil(waitMs / SECOND_MS));

      await manager.update(
        SignInCodeEntity,
        { email },
        {
          codeHash,
          sentAt: this.clock.getDate(),
          codeFailureCount: 0,
          dailyCodeCount: row.dailyCodeCount + 1,
        },
      );
      return { codeHash: row.codeHash, sentAt: row.sentAt, codeFailureCount: row.codeFailureCount };
    });
  }

  /** Locks the address's row and returns it with today's counts. Refuses a locked-out address. */
  private async lockAddress(manager: EntityManager, email: string): Promise<SignInCodeEntity> {
    const today = this.clock.getToday();
    await manager.query(
      `INSERT INTO sign_in_codes AS code (email, quota_date) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE
         SET quota_date = excluded.quota_date, daily_code_count = 0, daily_failure_count = 0
         WHERE code.quota_date < excluded.quota_date`,
      [email, today],
    );
    const row = await manager.findOneOrFail(SignInCodeEntity, {
      where: { email },
      lock: { mode: 'pessimistic_write' },
    });
    if (row.dailyFailureCount >= MAX_FAILURES_PER_DAY) throw signInRefusals.dailyLimit();
    return row;
  }

  private getCodeAgeMs({ sentAt }: SignInCodeEntity): number {
    return sentAt ? this.clock.getTimeMs() - sentAt.getTime() : Infinity;
  }
}
