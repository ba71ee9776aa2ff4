import type { Author } from '@hoverbook/core/account/user';
import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UserEntity } from '../account/user.entity';
import { lockMemberPair } from './block-sql';
import { BlockEntity } from './block.entity';
import { InvitationService } from './invitation.service';

@Injectable()
export class BlockService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly invitations: InvitationService,
  ) {}

  async listBlockedMembers(blockerId: string, query: PageQuery): Promise<Page<Author>> {
    const [members, total] = await this.dataSource
      .createQueryBuilder(UserEntity, 'member')
      .select(['member.id', 'member.nickname', 'member.avatarUrl'])
      .innerJoin(BlockEntity, 'block', 'block.blockedId = member.id')
      .where('block.blockerId = :blockerId', { blockerId })
      .orderBy({ 'member.nickname': 'ASC', 'member.id': 'ASC' })
      .offset(getPageOffset(query))
      .limit(query.pageSize)
      .getManyAndCount();
    return createPage(query, members, total);
  }

  async blockMember(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw nearbyRefusals.selfBlock();
    await this.dataSource.transaction(async manager => {
      await lockMemberPair(manager, blockerId, blockedId);
      await manager.upsert(BlockEntity, { blockerId, blockedId }, ['blockerId', 'blockedId']);
      await this.invitations.cancelOpenInvitations(manager, [blockerId, blockedId]);
    });
  }

  async unblockMember(blockerId: string, blockedId: string): Promise<void> {
    await this.dataSource.manager.delete(BlockEntity, { blockerId, blockedId });
  }
}
