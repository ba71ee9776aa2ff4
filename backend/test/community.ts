export async function createPost(member, content = {}) {
  const { status, body } = await member.post('/posts', { text: 'First flight', ...content });
  if (status !== 201) throw new Error(`POST /posts returned ${status}: ${body.message}`);
  return body;
}

export function signInMembers(server, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.signInMember()));
}

export function reportPost(reporters, post, reason = 'spam') {
  return Promise.all(reporters.map(member => member.post('/reports', { postId: post.id, reason })));
}

/** The ids on every page of `path`, which has a query string. `afterPage` runs between pages. */
export async function listAllIds(client, path: string, afterPage = async () => {}) {
  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(`${path}&cursor=${cursor}`);
    ids.push(...body.items.map(item => item.id));
    cursor = body.nextCursor;
    await afterPage();
  }
  return ids;
}
