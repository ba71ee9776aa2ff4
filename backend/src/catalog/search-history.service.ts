import type { SearchHistory } from '@hoverbook/core/catalog/member-data';
import { getQueryKey, MAX_SEARCH_HISTORY_LENGTH } from '@hoverbook/core/catalog/search-history';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock';
import { SearchHistoryEntity } from './search-history.entity';

@Injectable()
export class SearchHistoryService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getHistory(userId: string): Promise<SearchHistory> {
    const entries = await this.dataSource.manager.find(SearchHistoryEntity, {
      where: { userId },
      order: { createdAt: 'DESC' },
      take: MAX_SEARCH_HISTORY_LENGTH,
    });
    return { queries: entries.map(entry => entry.query) };
  }

  async addQuery(userId: string, query: string): Promise<void> {
    await this.dataSource.manager.upsert(
      SearchHistoryEntity,
      { userId, query, queryKey: getQueryKey(query), createdAt: this.clock.getDate() },
      ['userId', 'queryKey'],
    );
    await this.dataSource.query(
      `DELETE FROM search_history WHERE user_id = $1 AND query_key IN (
         SELECT query_key FROM search_history WHERE user_id = $1 ORDER BY created_at DESC OFFSET $2)`,
      [userId, MAX_SEARCH_HISTORY_LENGTH],
    );
  }

  async clearHistory(userId: string): Promise<void> {
    await this.dataSource.manager.delete(SearchHistoryEntity, { userId });
  }
}
