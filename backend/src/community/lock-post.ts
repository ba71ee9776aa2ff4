import { commonRefusals } from '@hoverbook/core/common/refusal';
import { assertAcceptsReactions } from '@hoverbook/core/community/post-access';
import type { EntityManager } from 'typeorm';
import { lockUser } from '../account/lock-user';
import { assertNotBlocked } from '../nearby/block-sql';
import { PostEntity } from './post.entity';

/**
 * Every change to a post, its counts or its reports holds this lock. To prevent deadlocks, locks are
 * always taken in one order: the acting member, posts by id, then the hot score counter.
 */
export async function lockPost(
  manager: EntityManager,
  id: string,
  memberId: string,
): Promise<PostEntity> {
  await lockUser(manager, memberId, 'for_key_share');
  const post = await manager.findOne(PostEntity, {
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
  if (!post) throw commonRefusals.notFound();
  return post;
}

/** Locks a post that `memberId` may like or comment on. */
export async function lockPostForReaction(
  manager: EntityManager,
  id: string,
  memberId: string,
): Promise<PostEntity> {
  const post = await lockPost(manager, id, memberId);
  assertAcceptsReactions(post);
  if (post.userId) await assertNotBlocked(manager, memberId, post.userId);
  return post;
}
