import type { CursorPage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { Comment, CommentInput, CommentQuery } from '@hoverbook/core/community/comment';
import { createCursorPage, formatTimeCursor } from '@hoverbook/core/community/feed-cursor';
import { canDeleteComment } from '@hoverbook/core/community/post-access';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { createIsoTimeSql } from '../database/sql-fragments';
import type { Member } from '../http/request-values';
import { createBlockedSql } from '../nearby/block-sql';
import { Clock } from '../platform/clock';
import { CommentEntity } from './comment.entity';
import { AUTHOR_SQL, getTimePageParameters, TIME_PAGE_SQL } from './community-sql';
import { savePostCounts } from './hot-scores';
import { lockPost, lockPostForReaction } from './lock-post';
import { assertPostReadable } from './read-posts';

@Injectable()
export class CommentService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listComments(query: CommentQuery, viewer?: Member): Promise<CursorPage<Comment>> {
    await assertPostReadable(this.dataSource, query.postId, viewer);
    const blockedSql = createBlockedSql(':viewerId', 'comments.user_id');
    const comments = await this.readComments(
      `post_id = :postId AND NOT ${blockedSql} AND ${TIME_PAGE_SQL}`,
      { postId: query.postId, viewerId: viewer?.id, ...getTimePageParameters(query) },
    );
    return createCursorPage(comments, query.pageSize, formatTimeCursor);
  }

  async createComment(id: string, userId: string, input: CommentInput): Promise<Comment> {
    await this.dataSource.transaction(async manager => {
      const post = await lockPostForReaction(manager, input.postId, userId);
      const createdAt = this.clock.getDate();
      const insertedRows: unknown[] = await manager.query(
        `INSERT INTO comments (id, post_id, user_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING RETURNING id`,
        [id, post.id, userId, input.text, createdAt],
      );
      if (insertedRows.length === 0) return;
      await savePostCounts(manager, { ...post, commentCount: post.commentCount + 1 }, createdAt);
    });
    return this.getComment(id);
  }

  async deleteComment(id: string, member: Member): Promise<void> {
    const comment = await this.getComment(id);
    if (!canDeleteComment(comment, member)) throw commonRefusals.forbidden();
    await this.dataSource.transaction(async manager => {
      const post = await lockPost(manager, comment.postId, member.id);
      const { affected } = await manager.delete(CommentEntity, { id });
      if (!affected) return;
      const commentCount = post.commentCount - 1;
      await savePostCounts(manager, { ...post, commentCount }, this.clock.getDate());
    });
  }

  private async getComment(id: string): Promise<Comment> {
    const [comment] = await this.readComments('id = :id', { id });
    if (!comment) throw commonRefusals.notFound();
    return comment;
  }

  private readComments(clauseSql: string, parameters: object): Promise<Comment[]> {
    return runNamedQuery(
      this.dataSource,
      `SELECT id, post_id AS "postId", user_id AS "userId", ${AUTHOR_SQL} AS author, text,
         ${createIsoTimeSql('created_at')} AS "createdAt"
       FROM comments WHERE ${clauseSql}`,
      parameters,
    );
  }
}
