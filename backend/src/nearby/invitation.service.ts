import type { Author } from '@hoverbook/core/account/user';
import { createPage, getPageOffset, type Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type {
  Invitation,
  InvitationInput,
  InvitationQuery,
  InvitationStatus,
} from '@hoverbook/core/nearby/invitation';
import {
  assertCanSend,
  getInvitationStatus,
  getNextStatus,
  type InvitationAction,
} from '@hoverbook/core/nearby/invitation-rules';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import { Injectable } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  In,
  LessThanOrEqual,
  MoreThan,
} from 'typeorm';
import { lockUser } from '../account/lock-user';
import { Clock } from '../platform/clock';
import { publishNotification } from '../realtime/notifications';
import { assertNotBlocked, lockMemberPair } from './block-sql';
import { InvitationEntity } from './invitation.entity';
import { QuotaService } from './quota.service';

const OPEN_STATUSES = ['pending', 'accepted'] as const;

const pickAuthor = ({ id, nickname, avatarUrl }: Author): Author => ({ id, nickname, avatarUrl });

function convertToInvitation(row: InvitationEntity, nowMs: number): Invitation {
  const invitation = {
    ...row,
    fromUser: pickAuthor(row.fromUser),
    toUser: pickAuthor(row.toUser),
    meetAt: row.meetAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
  return { ...invitation, status: getInvitationStatus(invitation, nowMs) };
}

function createStatusFilter(
  status: InvitationStatus,
  now: Date,
): FindOptionsWhere<InvitationEntity> {
  if (status === 'pending') return { status, meetAt: MoreThan(now) };
  if (status === 'expired') return { status: 'pending', meetAt: LessThanOrEqual(now) };
  return { status };
}

/** Both parties are told, so that the other devices of the member who acted also update. */
function publishInvitationEvent(
  manager: EntityManager,
  event: 'invitation.created' | 'invitation.updated',
  { id, fromUserId, toUserId }: Pick<Invitation, 'id' | 'fromUserId' | 'toUserId'>,
): Promise<void> {
  const userIds = [fromUserId, toUserId];
  return publishNotification(manager, { kind: 'event', event: { event, data: { id } }, userIds });
}

@Injectable()
export class InvitationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly quotas: QuotaService,
  ) {}

  /** Open invitations come first, soonest meeting first; the others follow, newest first. */
  async listInvitations(memberId: string, query: InvitationQuery): Promise<Page<Invitation>> {
    const now = this.clock.getDate();
    const statusFilter = query.status && createStatusFilter(query.status, now);
    const boxFilters = {
      received: { ...statusFilter, toUserId: memberId },
      sent: { ...statusFilter, fromUserId: memberId },
    };
    const [rows, total] = await this.dataSource
      .createQueryBuilder(InvitationEntity, 'invitation')
      .innerJoinAndSelect('invitation.fromUser', 'sender')
      .innerJoinAndSelect('invitation.toUser', 'recipient')
      .where(query.box ? boxFilters[query.box] : Object.values(boxFilters))
      .orderBy(
        `CASE WHEN invitation.status IN (:...openStatuses) AND invitation.meetAt > :now
           THEN invitation.meetAt END`,
      )
      .addOrderBy('invitation.createdAt', 'DESC')
      .addOrderBy('invitation.id')
      .setParameters({ openStatuses: OPEN_STATUSES, now })
      .offset(getPageOffset(query))
      .limit(query.pageSize)
      .getManyAndCount();
    const items = rows.map(row => convertToInvitation(row, now.getTime()));
    return createPage(query, items, total);
  }

  /** A third party gets 404, as for an unknown id. */
  async getInvitation(id: string, memberId: string): Promise<Invitation> {
    const [row] = await this.dataSource.manager.find(InvitationEntity, {
      where: [
        { id, fromUserId: memberId },
        { id, toUserId: memberId },
      ],
      relations: { fromUser: true, toUser: true },
    });
    if (!row) throw commonRefusals.notFound();
    return convertToInvitation(row, this.clock.getTimeMs());
  }

  async sendInvitation(
    id: string,
    fromUserId: string,
    input: InvitationInput,
  ): Promise<Invitation> {
    await this.dataSource.transaction(async manager => {
      // Account deletion locks the user and then the quota row, so this must use the same order.
      await lockUser(manager, fromUserId, 'for_key_share');
      await lockMemberPair(manager, fromUserId, input.toUserId);
      const isRetry = await manager.existsBy(InvitationEntity, { id });
      if (isRetry) return;

      assertCanSend(input, fromUserId, this.clock.getTimeMs());
      await assertNotBlocked(manager, fromUserId, input.toUserId);
      await this.quotas.consumeQuota(manager, fromUserId, 'invitation');
      await manager
        .createQueryBuilder()
        .insert()
        .into(InvitationEntity)
        .values({
          ...input,
          id,
          fromUserId,
          meetAt: new Date(input.meetAt),
          status: 'pending',
          createdAt: this.clock.getDate(),
        })
        // The pair lock does not cover one Idempotency-Key sent for two recipients at once.
        .orIgnore()
        .execute();
      await publishInvitationEvent(manager, 'invitation.created', { ...input, id, fromUserId });
    });
    return this.getInvitation(id, fromUserId);
  }

  async applyAction(id: string, memberId: string, action: InvitationAction): Promise<Invitation> {
    const invitation = await this.getInvitation(id, memberId);
    const status = getNextStatus(invitation, action, memberId, this.clock.getTimeMs());
    await this.dataSource.transaction(async manager => {
      // Of two requests that read the same status, only the first still matches it.
      const unchangedRow = { id, status: invitation.status };
      const { affected } = await manager.update(InvitationEntity, unchangedRow, { status });
      if (affected === 0) throw nearbyRefusals.invitationChanged();
      await publishInvitationEvent(manager, 'invitation.updated', invitation);
    });
    return { ...invitation, status };
  }

  /** Cancels the upcoming invitations between two members, in either direction. */
  async cancelOpenInvitations(manager: EntityManager, memberIds: [string, string]): Promise<void> {
    const rows = await manager.find(InvitationEntity, {
      where: {
        fromUserId: In(memberIds),
        toUserId: In(memberIds),
        status: In(OPEN_STATUSES),
        meetAt: MoreThan(this.clock.getDate()),
      },
      lock: { mode: 'pessimistic_write' },
    });
    for (const row of rows) {
      await manager.update(InvitationEntity, { id: row.id }, { status: 'cancelled' });
      await publishInvitationEvent(manager, 'invitation.updated', row);
    }
  }
}
