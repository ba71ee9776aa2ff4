import { type Author, authorSchema } from '@hoverbook/core/account/user';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { memberIdSchema } from '@hoverbook/core/nearby/member-id';
import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { BlockService } from './block.service';

@Controller('blocks')
export class BlockController {
  constructor(private readonly blocks: BlockService) {}

  @Get()
  @Access('member')
  @Returns(200, createPageSchema(authorSchema))
  listBlockedMembers(
    @CurrentMember() member: Member,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Author>> {
    return this.blocks.listBlockedMembers(member.id, query);
  }

  @Put(':userId')
  @Access('member')
  @Returns(204)
  blockMember(
    @CurrentMember() member: Member,
    @Param('userId', { schema: memberIdSchema }) userId: string,
  ): Promise<void> {
    return this.blocks.blockMember(member.id, userId);
  }

  @Delete(':userId')
  @Access('member')
  @Returns(204)
  unblockMember(
    @CurrentMember() member: Member,
    @Param('userId', { schema: memberIdSchema }) userId: string,
  ): Promise<void> {
    return this.blocks.unblockMember(member.id, userId);
  }
}
