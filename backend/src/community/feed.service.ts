import { createCursorPage, type CursorPage, type CursorQuery } from '@hoverbook/core/common/paging';
import { HOUR_MS } from '@hoverbook/core/common/time';
import {
  formatHotCursor,
  formatTimeCursor,
  HOT_SNAPSHOT_LIFETIME_MS,
  parseHotCursor,
} from '@hoverbook/core/community/feed-cursor';
import type { Post } from '@hoverbook/core/community/post';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { createBlockedSql } from '../nearby/block-sql';
import { Clock } from '../platform/clock';
import { getTimePageParameters, TIME_PAGE_SQL } from './time-page-sql';
import { deleteReplacedScores, getHotScoreVersion, selectHotPosts } from './hot-scores';
import { buildPost, readPosts } from './read-posts';

const CLOCK_SKEW_MARGIN_MS = HOUR_MS;

@Injectable()
export class FeedService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  listLatestPosts(query: CursorQuery, viewerId?: string): Promise<CursorPage<Post>> {
    const blockedSql = createBlockedSql(':viewerId', 'posts.user_id');
    return this.listByTime(`status = 'visible' AND NOT ${blockedSql}`, query, viewerId);
  }

  listOwnPosts(query: CursorQuery, memberId: string): Promise<CursorPage<Post>> {
    return this.listByTime(`user_id = :viewerId AND status <> 'deleted'`, query, memberId);
  }

  async listHotPosts(query: CursorQuery, viewerId?: string): Promise<CursorPage<Post>> {
    const nowMs = this.clock.getTimeMs();
    const after = query.cursor ? parseHotCursor(query.cursor, nowMs) : undefined;
    const snapshot = after?.snapshot ?? {
      version: await getHotScoreVersion(this.dataSource.manager),
      takenAtMs: nowMs,
    };
    const rows = await selectHotPosts(this.dataSource, {
      viewerId,
      version: snapshot.version,
      after,
      limit: query.pageSize + 1,
    });
    const page = createCursorPage(rows, query.pageSize, ({ id, score }) =>
      formatHotCursor({ id, score, snapshot }),
    );
    return { ...page, items: page.items.map(({ score, ...row }) => buildPost(row)) };
  }

  /** Deletes the scores that no valid cursor can read any longer. */
  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredScores(): Promise<void> {
    const expiryMs = this.clock.getTimeMs() - HOT_SNAPSHOT_LIFETIME_MS - CLOCK_SKEW_MARGIN_MS;
    return deleteReplacedScores(this.dataSource.manager, new Date(expiryMs));
  }

  private async listByTime(
    conditionSql: string,
    query: CursorQuery,
    viewerId: string | undefined,
  ): Promise<CursorPage<Post>> {
    const posts = await readPosts(this.dataSource, `${conditionSql} AND ${TIME_PAGE_SQL}`, {
      viewerId,
      ...getTimePageParameters(query),
    });
    return createCursorPage(posts, query.pageSize, formatTimeCursor);
  }
}
