import { commonRefusals } from '@hoverbook/core/common/refusal';
import { selectModelTags } from '@hoverbook/core/community/model-tag';
import type { Post } from '@hoverbook/core/community/post';
import { canReadPost } from '@hoverbook/core/community/post-access';
import type { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import type { Member } from '../http/request-values';
import { AUTHOR_SQL } from './community-sql';
import { findModelTags } from './model-tags';

// With EXISTS, the planner may read all of the viewer's likes instead of one row for each post.
const IS_LIKED_SQL =
  '(SELECT count(*) > 0 FROM likes WHERE post_id = posts.id AND likes.user_id = :viewerId)';

interface PostRow extends Omit<Post, 'models' | 'createdAt' | 'editedAt'> {
  createdAt: Date;
  editedAt: Date | null;
}

/** The posts that `clauseSql` selects, as the member `parameters.viewerId` sees them. */
export async function readPosts(
  dataSource: DataSource,
  clauseSql: string,
  parameters: { viewerId: string | undefined; [name: string]: unknown },
): Promise<Post[]> {
  const rows = await runNamedQuery<PostRow[]>(
    dataSource,
    `SELECT id, user_id AS "userId", ${AUTHOR_SQL} AS author, text, images, model_ids AS "modelIds",
       like_count AS "likeCount", comment_count AS "commentCount", status,
       created_at AS "createdAt", edited_at AS "editedAt",
       ${IS_LIKED_SQL} AS "isLiked"
     FROM posts WHERE ${clauseSql}`,
    parameters,
  );
  const modelIds = rows.flatMap(row => row.modelIds);
  const knownTags = await findModelTags(dataSource.manager, modelIds);
  return rows.map(row => {
    const models = selectModelTags(row.modelIds, knownTags);
    return {
      ...row,
      models,
      modelIds: models.map(model => model.id),
      createdAt: row.createdAt.toISOString(),
      editedAt: row.editedAt?.toISOString() ?? null,
    };
  });
}

export async function readPost(dataSource: DataSource, id: string, viewer?: Member): Promise<Post> {
  const [post] = await readPosts(dataSource, 'id = :id', { id, viewerId: viewer?.id });
  if (!post || !canReadPost(post, viewer)) throw commonRefusals.notFound();
  return post;
}
