import { getHotScore } from '@hoverbook/core/community/feed';
import type { HotCursor } from '@hoverbook/core/community/feed-cursor';
import type { DataSource, EntityManager } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { MAX as MAX_UUID } from 'uuid';
import { createBlockedSql } from '../nearby/block-sql';
import { PostEntity } from './post.entity';
import { POST_COLUMNS, type PostRow } from './read-posts';

type ScoredPost = Pick<PostEntity, 'id' | 'likeCount' | 'commentCount' | 'createdAt'>;
type HotEntry = Pick<HotCursor, 'id' | 'score'>;

const FIRST_PAGE_BOUND: HotEntry = { score: Number.MAX_SAFE_INTEGER, id: MAX_UUID };

/**
 * Stores the posts' scores as a new version and keeps the ones that they replace. Call it last in the
 * transaction: the counter stays locked until the commit, which makes versions commit in order.
 */
export async function saveHotScores(
  manager: EntityManager,
  posts: ScoredPost[],
  now: Date,
): Promise<void> {
  const ids = posts.map(post => post.id);
  const scores = posts.map(post => getHotScore(post, post.createdAt.getTime()));
  await manager.query(
    `WITH counter AS (UPDATE hot_score_counter SET version = version + 1 RETURNING version)
     UPDATE hot_scores SET replaced_in_version = counter.version, replaced_at = $2
     FROM counter WHERE post_id = ANY($1) AND replaced_in_version IS NULL`,
    [ids, now],
  );
  await manager.query(
    `INSERT INTO hot_scores (post_id, score, version)
     SELECT unnest($1::uuid[]), unnest($2::bigint[]), version FROM hot_score_counter`,
    [ids, scores],
  );
}

/** Saves the counts of a locked post, and the hot score that follows from them. */
export async function savePostCounts(
  manager: EntityManager,
  post: ScoredPost,
  now: Date,
): Promise<void> {
  const { id, likeCount, commentCount } = post;
  await manager.update(PostEntity, { id }, { likeCount, commentCount });
  await saveHotScores(manager, [post], now);
}

export async function getHotScoreVersion(manager: EntityManager): Promise<number> {
  const [{ version }] = await manager.query<[{ version: number }]>(
    'SELECT version FROM hot_score_counter',
  );
  return version;
}

interface HotPostQuery {
  viewerId: string | undefined;
  version: number;
  after: HotEntry | undefined;
  limit: number;
}

/**
 * Lists posts by their scores as of `version`. The two kinds of score are read through separate
 * indexes, so scores that were replaced before `version` cost nothing.
 */
export function selectHotPosts(
  dataSource: DataSource,
  { after = FIRST_PAGE_BOUND, ...parameters }: HotPostQuery,
): Promise<(PostRow & HotEntry)[]> {
  const createEntrySql = (replacementConditionSql: string) =>
    `SELECT posts.*, score FROM hot_scores JOIN posts ON posts.id = post_id
     WHERE ${replacementConditionSql} AND version <= :version
       AND (score, post_id) < (:cursorScore, :cursorId)
       AND status = 'visible' AND NOT ${createBlockedSql(':viewerId', 'posts.user_id')}
     ORDER BY score DESC, post_id DESC LIMIT :limit`;
  return runNamedQuery(
    dataSource,
    `SELECT ${POST_COLUMNS}, score
     FROM (
       (${createEntrySql('replaced_in_version IS NULL')})
       UNION ALL (${createEntrySql('replaced_in_version > :version')})
     ) AS posts
     ORDER BY score DESC, id DESC LIMIT :limit`,
    { ...parameters, cursorScore: after.score, cursorId: after.id },
  );
}

export async function deleteReplacedScores(manager: EntityManager, before: Date): Promise<void> {
  await manager.query('DELETE FROM hot_scores WHERE replaced_at < $1', [before]);
}
