import { randomUUID } from 'node:crypto';
import { authorSchema, type User } from '@hoverbook/core/account/user';
import { createCursorPage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { formatTimeCursor, parseTimeCursor } from '@hoverbook/core/community/feed-cursor';
import { modelTagSchema, selectModelTags } from '@hoverbook/core/community/model-tag';
import { uploadRefusals } from '@hoverbook/core/community/upload';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import type { Context } from 'hono';
import { v5 as createNameBasedUuid } from 'uuid';
import type { CatalogState } from './catalogState';
import { isBlocked, type NearbyState } from './nearbyState';
import type { ServerContext } from './serverContext';

export function getNewResourceId(request: Context, user: User): string {
  const key = request.req.header('idempotency-key');
  return key ? createNameBasedUuid(`${request.req.path} ${key}`, user.id) : randomUUID();
}

export function getTimePage(records, { cursor, pageSize }) {
  const bound = cursor && parseTimeCursor(cursor).createdAt;
  const olderRecords = records.filter(record => !bound || record.createdAt < bound);
  return createCursorPage(olderRecords, pageSize, formatTimeCursor);
}

/** Posts and comments are kept newest first, and reports oldest first. */
export class CircleState {
  posts = [];
  comments = [];
  reports = [];
  /** The uploader's id, by the URL of each upload that is not attached yet. */
  pendingUploads = new Map<string, string>();
  private lastTimeMs = 0;

  constructor(
    private readonly server: ServerContext,
    readonly areas: { catalog: CatalogState; nearby: NearbyState },
  ) {}

  /** Strictly increasing, so that the time alone orders records. */
  createTimestamp() {
    this.lastTimeMs = Math.max(Date.now(), this.lastTimeMs + 1);
    return new Date(this.lastTimeMs).toISOString();
  }

  addPost(fields) {
    const post = {
      id: randomUUID(),
      images: [],
      modelIds: [],
      status: 'visible',
      revision: 1,
      likerIds: new Set(),
      createdAt: this.createTimestamp(),
      editedAt: null,
      ...fields,
    };
    this.posts.unshift(post);
    return post;
  }

  requirePost(id: string) {
    const post = this.posts.find(candidate => candidate.id === id);
    if (!post) throw commonRefusals.notFound();
    return post;
  }

  isBlocked(record, viewer?: User) {
    return isBlocked(this.areas.nearby, record.userId, viewer?.id);
  }

  assertNotBlocked(post, viewer?: User) {
    if (this.isBlocked(post, viewer)) throw nearbyRefusals.blocked();
  }

  attachUploads(uploader: User, urls: string[], previousUrls: string[] = []) {
    const index = urls.findIndex(
      url => !previousUrls.includes(url) && this.pendingUploads.get(url) !== uploader.id,
    );
    if (index >= 0) throw uploadRefusals.unavailable(index);
    urls.forEach(url => this.pendingUploads.delete(url));
  }

  listModelTags() {
    return this.areas.catalog.models.map(model => modelTagSchema.parse(model));
  }

  addAuthor(record) {
    const user = this.server.users.get(record.userId);
    return { ...record, userId: user?.id ?? null, author: user ? authorSchema.parse(user) : null };
  }

  serializePost({ likerIds, revision, ...post }, viewer?: User) {
    return {
      ...this.addAuthor(post),
      models: selectModelTags(post.modelIds, this.listModelTags()),
      isLiked: likerIds.has(viewer?.id),
      likeCount: likerIds.size,
      commentCount: this.comments.filter(comment => comment.postId === post.id).length,
    };
  }
}
