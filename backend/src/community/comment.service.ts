import { createCursorPage, type CursorPage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { Comment, CommentInput, CommentQuery } from '@hoverbook/core/community/comment';
import { formatTimeCursor } from '@hoverbook/core/community/feed-cursor';
import type { Post } from '@hoverbook/core/community/post';
import { canDeleteComment, canReadPost } from '@hoverbook/core/community/post-access';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AUTHOR_SQL } from '../account/author-sql';
import { runNamedQuery } from '../database/named-query';
import { createIsoTimeSql, createJsonRowsSql } from '../database/sql-fragments';
import type { Member } from '../http/request-values';
import { assertNotBlocked, createBlockedSql } from '../nearby/block-sql';
import { Clock } from '../platform/clock';
import { CommentEntity } from './comment.entity';
import { getTimePageParameters, TIME_PAGE_SQL } from './time-page-sql';
import { savePostCounts } from './hot-scores';
import { lockPost, lockPostForReaction } from './lock-post';

const COMMENT_COLUMNS = `id, post_id AS "postId", user_id AS "userId", ${AUTHOR_SQL} AS author, text,
  ${createIsoTimeSql('created_at')} AS "createdAt"`;

type PostWithComments = Pick<Post, 'userId' | 'status'> & { comments: Comment[] };

@Injectable()
export class CommentService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listComments(query: CommentQuery, viewer?: Member): Promise<CursorPage<Comment>> {
    const commentsSql = `SELECT ${COMMENT_COLUMNS} FROM comments WHERE post_id = :postId
      AND NOT ${createBlockedSql(':viewerId', 'comments.user_id')} AND ${TIME_PAGE_SQL}`;
    const [post] = await runNamedQuery<PostWithComments[]>(
      this.dataSource,
      `SELECT user_id AS "userId", status, ${createJsonRowsSql(commentsSql)} AS comments
       FROM posts WHERE id = :postId`,
      { postId: query.postId, viewerId: viewer?.id, ...getTimePageParameters(query) },
    );
    if (!post || !canReadPost(post, viewer)) throw commonRefusals.notFound();
    if (viewer && post.userId) {
      await assertNotBlocked(this.dataSource.manager, viewer.id, post.userId);
    }
    return createCursorPage(post.comments, query.pageSize, formatTimeCursor);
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
    const [comment] = await this.dataSource.query<Comment[]>(
      `SELECT ${COMMENT_COLUMNS} FROM comments WHERE id = $1`,
      [id],
    );
    if (!comment) throw commonRefusals.notFound();
    return comment;
  }
}
