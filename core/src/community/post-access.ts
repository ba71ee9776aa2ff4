import type { User } from '../account/user';
import { commonRefusals } from '../common/refusal';
import type { Post } from './post';
import { communityRefusals } from './refusals';

type PostState = Pick<Post, 'userId' | 'status'>;

/** Only its author and editors can read a post that has left the feeds. */
export function canReadPost(post: PostState, viewer?: Pick<User, 'id' | 'role'>): boolean {
  if (post.status === 'visible') return true;
  if (post.status === 'deleted' || !viewer) return false;
  return viewer.id === post.userId || viewer.role === 'editor';
}

export function assertCanDeletePost(post: PostState, memberId: string): void {
  if (post.userId !== memberId) throw commonRefusals.forbidden();
}

export function assertCanEditPost(post: PostState, memberId: string): void {
  if (post.status === 'deleted') throw commonRefusals.notFound();
  if (post.userId !== memberId) throw commonRefusals.forbidden();
  if (post.status === 'hidden') throw communityRefusals.postHidden();
}

/** Likes and comments are accepted only while the post is in the feeds. */
export function assertAcceptsReactions(post: PostState): void {
  if (post.status !== 'visible') throw commonRefusals.notFound();
}

/** A `reported` post still takes reports, so that one sent just after the third is not lost. */
export function assertCanReportPost(post: PostState, memberId: string): void {
  if (post.status === 'deleted' || post.status === 'hidden') throw commonRefusals.notFound();
  if (post.userId === memberId) throw communityRefusals.ownPostReport();
}

export function canDeleteComment(
  comment: { userId: string | null },
  member: Pick<User, 'id' | 'role'>,
): boolean {
  return member.id === comment.userId || member.role === 'editor';
}
