import {
  type SearchHistory,
  searchHistorySchema,
  type SearchInput,
  searchInputSchema,
} from '@hoverbook/core/catalog/member-data';
import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { SearchHistoryService } from './search-history.service';

@Controller('search-history')
export class SearchHistoryController {
  constructor(private readonly history: SearchHistoryService) {}

  @Get()
  @Access('member')
  @Returns(200, searchHistorySchema)
  getHistory(@CurrentMember() member: Member): Promise<SearchHistory> {
    return this.history.getHistory(member.id);
  }

  @Post()
  @Access('member')
  @Returns(204)
  addQuery(
    @Body({ schema: searchInputSchema }) input: SearchInput,
    @CurrentMember() member: Member,
  ): Promise<void> {
    return this.history.addQuery(member.id, input.query);
  }

  @Delete()
  @Access('member')
  @Returns(204)
  clearHistory(@CurrentMember() member: Member): Promise<void> {
    return this.history.clearHistory(member.id);
  }
}
