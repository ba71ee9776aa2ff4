import { profileUpdateSchema } from '@hoverbook/core/account/user';
import { assertKnownModels, selectModelTags } from '@hoverbook/core/community/model-tag';
import type { CircleState } from './circleState';
import { parseBody, requireUser, type ServerContext } from './serverContext';

export function addProfileRoutes(server: ServerContext, circle: CircleState) {
  server.app.get('/me/summary', request => {
    const user = requireUser(server, request);
    const posts = circle.posts.filter(post => post.userId === user.id && post.status !== 'deleted');
    return request.json({
      postCount: posts.length,
      receivedLikeCount: posts.reduce((sum, post) => sum + post.likerIds.size, 0),
      ownedModels: selectModelTags(user.ownedModelIds, circle.listModelTags()),
    });
  });

  server.app.patch('/me', async request => {
    const user = requireUser(server, request);
    const update = await parseBody(profileUpdateSchema, request);
    assertKnownModels(update.ownedModelIds ?? [], circle.listModelTags());
    if (update.avatarUrl) circle.attachUploads(user, [update.avatarUrl], [user.avatarUrl]);
    if (update.shareLocation === false) circle.areas.nearby.locations.delete(user.id);
    if (update.nickname) user.needsNickname = false;
    return request.json(Object.assign(user, update));
  });

  server.app.delete('/me', request => {
    const { id } = requireUser(server, request);
    server.users.delete(id);
    for (const post of circle.posts) post.likerIds.delete(id);
    return request.body(null, 204);
  });
}
