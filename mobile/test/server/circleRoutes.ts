import { randomUUID } from 'node:crypto';
import { createCursorPage, cursorQuerySchema } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { commentInputSchema, commentQuerySchema } from '@hoverbook/core/community/comment';
import { feedQuerySchema, getHotScore } from '@hoverbook/core/community/feed';
import { formatHotCursor, parseHotCursor } from '@hoverbook/core/community/feed-cursor';
import { assertKnownModels } from '@hoverbook/core/community/model-tag';
import { hasSameContent, postInputSchema, postUpdateSchema } from '@hoverbook/core/community/post';
import {
  assertAcceptsReactions,
  assertCanDeletePost,
  assertCanEditPost,
  canDeleteComment,
  canReadPost,
} from '@hoverbook/core/community/post-access';
import { CircleState, getNewResourceId, getTimePage } from './circleState';
import { addProfileRoutes } from './profileRoutes';
import { addReportRoutes } from './reportRoutes';
import { findUser, parseBody, parseInput, requireUser, type ServerContext } from './serverContext';

function readPost(circle: CircleState, id: string, viewer) {
  const post = circle.requirePost(id);
  if (!canReadPost(post, viewer)) throw commonRefusals.notFound();
  circle.assertNotBlocked(post, viewer);
  return circle.serializePost(post, viewer);
}

function requirePostForReaction(circle: CircleState, id: string, user) {
  const post = circle.requirePost(id);
  assertAcceptsReactions(post);
  circle.assertNotBlocked(post, user);
  return post;
}

function addFeedRoutes(server: ServerContext, circle: CircleState) {
  /** The post ids in the order that each first page saw, indexed by snapshot version. */
  const hotOrders: string[][] = [];
  const getScore = post => getHotScore(post, Date.parse(post.createdAt));

  function getHotPage(posts, { cursor, pageSize }) {
    const after = cursor ? parseHotCursor(cursor, Date.now()) : undefined;
    const snapshot = after?.snapshot ?? { version: hotOrders.length, takenAtMs: Date.now() };
    if (!after) hotOrders.push(posts.sort((a, b) => getScore(b) - getScore(a)).map(({ id }) => id));
    const ids = hotOrders[snapshot.version];
    const remainingPosts = ids
      .slice(ids.indexOf(after?.id) + 1)
      .flatMap(id => posts.filter(post => post.id === id));
    return createCursorPage(remainingPosts, pageSize, post =>
      formatHotCursor({ id: post.id, score: getScore(post), snapshot }),
    );
  }

  server.app.get('/posts', request => {
    const viewer = findUser(server, request);
    const query = parseInput(feedQuerySchema, request.req.query());
    const posts = circle.posts
      .filter(post => post.status === 'visible' && !circle.isBlocked(post, viewer))
      .map(post => circle.serializePost(post, viewer));
    return request.json(
      query.sort === 'hot' ? getHotPage(posts, query) : getTimePage(posts, query),
    );
  });

  server.app.get('/me/posts', request => {
    const user = requireUser(server, request);
    const posts = circle.posts
      .filter(post => post.userId === user.id && post.status !== 'deleted')
      .map(post => circle.serializePost(post, user));
    return request.json(getTimePage(posts, parseInput(cursorQuerySchema, request.req.query())));
  });
}

function addPostRoutes(server: ServerContext, circle: CircleState) {
  const { app } = server;

  // The file is neither decoded nor stored; the backend's own tests cover that.
  app.post('/uploads', request => {
    const url = `/media/uploads/${randomUUID()}.webp`;
    circle.pendingUploads.set(url, requireUser(server, request).id);
    return request.json({ url, width: 40, height: 30 }, 201);
  });

  app.get('/posts/:id', request =>
    request.json(readPost(circle, request.req.param('id'), findUser(server, request))),
  );

  app.post('/posts', async request => {
    const user = requireUser(server, request);
    const content = await parseBody(postInputSchema, request);
    const id = getNewResourceId(request, user);
    if (!circle.posts.some(post => post.id === id)) {
      assertKnownModels(content.modelIds, circle.listModelTags());
      circle.attachUploads(user, content.images);
      circle.addPost({ ...content, id, userId: user.id });
    }
    return request.json(readPost(circle, id, user), 201);
  });

  app.patch('/posts/:id', async request => {
    const user = requireUser(server, request);
    const post = circle.requirePost(request.req.param('id'));
    const update = await parseBody(postUpdateSchema, request);
    assertCanEditPost(post, user.id);
    if (!hasSameContent(post, { ...post, ...update })) {
      assertKnownModels(update.modelIds ?? [], circle.listModelTags());
      circle.attachUploads(user, update.images ?? [], post.images);
      Object.assign(post, update, {
        revision: post.revision + 1,
        editedAt: circle.createTimestamp(),
      });
    }
    return request.json(circle.serializePost(post, user));
  });

  app.delete('/posts/:id', request => {
    const user = requireUser(server, request);
    const post = circle.requirePost(request.req.param('id'));
    assertCanDeletePost(post, user.id);
    post.status = 'deleted';
    return request.body(null, 204);
  });

  app.on(['PUT', 'DELETE'], '/posts/:id/like', request => {
    const user = requireUser(server, request);
    const { likerIds } = requirePostForReaction(circle, request.req.param('id'), user);
    if (request.req.method === 'PUT') likerIds.add(user.id);
    else likerIds.delete(user.id);
    return request.json({ isLiked: likerIds.has(user.id), likeCount: likerIds.size });
  });
}

function addCommentRoutes(server: ServerContext, circle: CircleState) {
  const findComment = (id: string) => circle.comments.find(comment => comment.id === id);

  server.app.get('/comments', request => {
    const viewer = findUser(server, request);
    const query = parseInput(commentQuerySchema, request.req.query());
    const post = readPost(circle, query.postId, viewer);
    const comments = circle.comments
      .filter(comment => comment.postId === post.id && !circle.isBlocked(comment, viewer))
      .map(comment => circle.addAuthor(comment));
    return request.json(getTimePage(comments, query));
  });

  server.app.post('/comments', async request => {
    const user = requireUser(server, request);
    const input = await parseBody(commentInputSchema, request);
    requirePostForReaction(circle, input.postId, user);
    const id = getNewResourceId(request, user);
    if (!findComment(id)) {
      circle.comments.unshift({
        ...input,
        id,
        userId: user.id,
        createdAt: circle.createTimestamp(),
      });
    }
    return request.json(circle.addAuthor(findComment(id)), 201);
  });

  server.app.delete('/comments/:id', request => {
    const user = requireUser(server, request);
    const comment = findComment(request.req.param('id'));
    if (!comment) throw commonRefusals.notFound();
    if (!canDeleteComment(comment, user)) throw commonRefusals.forbidden();
    circle.comments = circle.comments.filter(candidate => candidate !== comment);
    return request.body(null, 204);
  });
}

export function addCircleRoutes(server: ServerContext, areas: CircleState['areas']) {
  const circle = new CircleState(server, areas);
  addFeedRoutes(server, circle);
  addPostRoutes(server, circle);
  addCommentRoutes(server, circle);
  addReportRoutes(server, circle);
  addProfileRoutes(server, circle);
  return { circle };
}
