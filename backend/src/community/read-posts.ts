import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { Post } from '@hoverbook/core/community/post';
import { canReadPost } from '@hoverbook/core/community/post-access';
import type { DataSource } from 'typeorm';
import { AUTHOR_SQL } from '../account/author-sql';
import { runNamedQuery } from '../database/named-query';
import { createIsoTimeSql, createJsonRowsSql } from '../database/sql-fragments';
import type { Member } from '../http/request-values';
import { createModelTagsSql } from '../catalog/model-tags';

// With EXISTS, the planner may read all of the viewer's likes instead of one row for each post.
const IS_LIKED_SQL =
  '(SELECT true FROM likes WHERE post_id = posts.id AND likes.user_id = :viewerId) IS TRUE';

/** Selects a `PostRow` as the member `:viewerId` sees it. */
export const POST_COLUMNS = `id, user_id AS "userId", ${AUTHOR_SQL} AS author, text, images,
  ${createJsonRowsSql(createModelTagsSql('model_ids'))} AS models,
  like_count AS "likeCount", comment_count AS "commentCount", status,
  ${createIsoTimeSql('created_at')} AS "createdAt", ${createIsoTimeSql('edited_at')} AS "editedAt",
  ${IS_LIKED_SQL} AS "isLiked"`;

export type PostRow = Omit<Post, 'modelIds'>;

export function buildPost(row: PostRow): Post {
  return { ...row, modelIds: row.models.map(model => model.id) };
}

/** The posts that `clauseSql` selects, as the member `parameters.viewerId` sees them. */
export async function readPosts(
  dataSource: DataSource,
  clauseSql: string,
  parameters: { viewerId: string | undefined; [name: string]: unknown },
): Promise<Post[]> {
  const sql = `SELECT ${POST_COLUMNS} FROM posts WHERE ${clauseSql}`;
  const rows = await runNamedQuery<PostRow[]>(dataSource, sql, parameters);
  return rows.map(buildPost);
}

export async function readPost(dataSource: DataSource, id: string, viewer?: Member): Promise<Post> {
  const [post] = await readPosts(dataSource, 'id = :id', { id, viewerId: viewer?.id });
  if (!post || !canReadPost(post, viewer)) throw commonRefusals.notFound();
  return post;
}
