import type { EntityManager } from 'typeorm';
import { saveHotScores } from './hot-scores';

/** Deletes a member's likes and corrects the counts. The caller holds the member's row lock. */
export async function removeMemberLikes(
  manager: EntityManager,
  userId: string,
  now: Date,
): Promise<void> {
  // Deleting the account also updates the member's posts, comments and reports. Their posts are
  // locked here, before the hot score counter, to keep the lock order of `lockPost`.
  await manager.query(
    `SELECT FROM posts WHERE id IN (
       SELECT id FROM posts WHERE user_id = $1
       UNION SELECT post_id FROM likes WHERE user_id = $1
       UNION SELECT post_id FROM comments WHERE user_id = $1
       UNION SELECT post_id FROM reports WHERE reporter_id = $1
     ) ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  const posts = await manager.query(
    `WITH removed AS (DELETE FROM likes WHERE user_id = $1 RETURNING post_id),
       updated AS (
         UPDATE posts SET like_count = like_count - 1 FROM removed WHERE id = post_id RETURNING posts.*
       )
     SELECT id, like_count AS "likeCount", comment_count AS "commentCount", created_at AS "createdAt"
     FROM updated`,
    [userId],
  );
  await saveHotScores(manager, posts, now);
}
