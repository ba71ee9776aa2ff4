import { randomUUID } from 'node:crypto';
import { REPORT_THRESHOLD } from '@hoverbook/core/community/report';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { createEmail } from '../api-client';
import { createPost, reportPost, signInMembers } from '../community';
import { createRecord } from '../editor-records';
import { createImage } from '../upload-image';
import { EDITORS, MEMBERS, OWNER, OWNER_OR_EDITOR, PRIVATE, PUBLIC } from './outcomes';

const PRICE_FIELDS = { priceCny: 4500, purchasedOn: '2026-01-01' };

const prepareRecord =
  resource =>
  async ({ editor }) => ({ params: await createRecord(editor, resource) });
const preparePost = async ({ member }) => ({ params: await createPost(member) });

const prepareModelBody =
  fields =>
  async ({ editor }) => ({
    body: { ...fields, modelId: (await createRecord(editor, 'models')).id },
  });

const preparePostBody =
  fields =>
  async ({ server }) => ({
    body: { ...fields, postId: (await createPost(await server.signInMember())).id },
  });

/** Has the member create a row by POST `path`, and uses it as the request's parameters. */
const prepareOwnedRow = (path, prepareBody) => async context => {
  const { body } = await prepareBody(context);
  const response = await context.member.post(path, body);
  return { params: { ...body, ...response.body } };
};

async function prepareLogin({ server, visitor }) {
  const email = createEmail();
  await visitor.post('/auth/code', { email });
  return { body: { email, code: await server.inbox.findLatestCode(email) } };
}

async function prepareUpload() {
  const body = new FormData();
  body.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'photo.jpg');
  return { body };
}

async function prepareQuestionReport({ editor }) {
  const { id: questionId } = await createRecord(editor, 'questions');
  return { body: { id: randomUUID(), questionId, revision: 1, reason: 'typo', text: '' } };
}

async function prepareReportedPost({ server, member }) {
  const post = await createPost(member);
  await reportPost(await signInMembers(server, REPORT_THRESHOLD), post);
  return { params: post };
}

async function prepareLocation({ member, otherMember, editor }) {
  for (const client of [member, otherMember, editor])
    await client.patch('/me', { shareLocation: true });
  return { body: { lat: 22.54, lng: 114.05 } };
}

async function prepareStranger({ server }) {
  return { params: { userId: (await server.signInMember()).id } };
}

async function prepareInvitation(sender, recipient) {
  const { body } = await sender.post('/invitations', createInvitationInput(recipient.id));
  return { params: body };
}

const prepareSentInvitation = async ({ server, member }) =>
  prepareInvitation(member, await server.signInMember());
const prepareReceivedInvitation = async ({ server, member }) =>
  prepareInvitation(await server.signInMember(), member);

export const MEMBER_ROUTES = [
  ['GET /health', PUBLIC],
  [
    'POST /diagnostics',
    PUBLIC,
    () => ({ body: { version: '1', platform: 'ios', stack: 'Error' } }),
  ],
  ['POST /auth/code', PUBLIC, () => ({ body: { email: createEmail() } })],
  ['POST /auth/login', PUBLIC, prepareLogin],
  ['POST /auth/logout', MEMBERS],
  ['GET /me', MEMBERS],
  ['GET /me/summary', MEMBERS],
  ['PATCH /me', MEMBERS, () => ({ body: { nickname: 'Pilot' } })],
  ['DELETE /me', MEMBERS],
  ['POST /uploads', MEMBERS, prepareUpload],

  ['GET /brands', PUBLIC],
  ['GET /brands/{id}', PUBLIC, prepareRecord('brands')],
  ['GET /models', PUBLIC],
  ['GET /models/{id}', PUBLIC, prepareRecord('models')],
  ['POST /models/{id}/views', PUBLIC, prepareRecord('models')],
  ['GET /models/{id}/mine', MEMBERS, prepareRecord('models')],
  ['GET /articles', PUBLIC],
  ['GET /articles/{id}', PUBLIC, prepareRecord('articles')],
  ['GET /places', PUBLIC],
  ['GET /places/{id}', PUBLIC, prepareRecord('places')],
  ['GET /favourites', MEMBERS],
  ['POST /favourites', MEMBERS, prepareModelBody({})],
  ['DELETE /favourites/{modelId}', MEMBERS, prepareOwnedRow('/favourites', prepareModelBody({}))],
  ['POST /purchase-prices', MEMBERS, prepareModelBody(PRICE_FIELDS)],
  [
    'DELETE /purchase-prices/{id}',
    OWNER_OR_EDITOR,
    prepareOwnedRow('/purchase-prices', prepareModelBody(PRICE_FIELDS)),
  ],
  ['GET /reviews?modelId={id}', PUBLIC, prepareRecord('models')],
  ['GET /me/reviews', MEMBERS],
  ['POST /reviews', MEMBERS, prepareModelBody({ stars: 4 })],
  [
    'DELETE /reviews/{id}',
    OWNER_OR_EDITOR,
    prepareOwnedRow('/reviews', prepareModelBody({ stars: 4 })),
  ],
  ['GET /search-history', MEMBERS],
  ['POST /search-history', MEMBERS, () => ({ body: { query: 'mini' } })],
  ['DELETE /search-history', MEMBERS],

  ['GET /questions', PUBLIC],
  ['GET /questions?status=draft', { ...EDITORS, visitor: 403 }],
  [
    'GET /questions/{id}/revisions/{revision}',
    PUBLIC,
    async ({ editor }) => ({
      params: { ...(await createRecord(editor, 'questions')), revision: 1 },
    }),
  ],
  ['POST /question-reports', PUBLIC, prepareQuestionReport],
  ['GET /study-content/changes', PUBLIC],
  ['GET /paper-rules', PUBLIC],
  ['GET /attempts', MEMBERS],
  ['GET /attempts/changes', MEMBERS],
  ['POST /attempts', MEMBERS, () => ({ body: { attempts: [], events: [] } })],

  ['GET /posts', PUBLIC],
  ['GET /posts/{id}', PUBLIC, preparePost],
  ['GET /posts/{id}', { ...PUBLIC, visitor: 404, otherMember: 404 }, prepareReportedPost],
  ['GET /me/posts', MEMBERS],
  ['POST /posts', MEMBERS, () => ({ body: { text: 'First flight' } })],
  [
    'PATCH /posts/{id}',
    OWNER,
    async context => ({ ...(await preparePost(context)), body: { text: 'Edited' } }),
  ],
  ['DELETE /posts/{id}', OWNER, preparePost],
  ['PUT /posts/{id}/like', MEMBERS, preparePost],
  ['DELETE /posts/{id}/like', MEMBERS, preparePost],
  ['GET /comments?postId={id}', PUBLIC, preparePost],
  ['POST /comments', MEMBERS, preparePostBody({ text: 'Nice' })],
  [
    'DELETE /comments/{id}',
    OWNER_OR_EDITOR,
    prepareOwnedRow('/comments', preparePostBody({ text: 'Nice' })),
  ],
  ['POST /reports', MEMBERS, preparePostBody({ reason: 'spam' })],
  ['GET /reported-posts', EDITORS],
  ['POST /posts/{id}/restore', EDITORS, prepareReportedPost],
  ['POST /posts/{id}/uphold', EDITORS, prepareReportedPost],

  ['PUT /location', MEMBERS, prepareLocation],
  ['GET /nearby?city=440300', MEMBERS],
  ['GET /pilots/{id}', MEMBERS, ({ member }) => ({ params: member })],
  ['GET /blocks', MEMBERS],
  ['PUT /blocks/{userId}', MEMBERS, prepareStranger],
  ['DELETE /blocks/{userId}', MEMBERS, prepareStranger],
  ['GET /invitations', MEMBERS],
  [
    'POST /invitations',
    MEMBERS,
    async ({ server }) => ({ body: createInvitationInput((await server.signInMember()).id) }),
  ],
  ['GET /invitations/{id}', PRIVATE, prepareReceivedInvitation],
  ['POST /invitations/{id}/accept', PRIVATE, prepareReceivedInvitation],
  ['POST /invitations/{id}/decline', PRIVATE, prepareReceivedInvitation],
  ['POST /invitations/{id}/cancel', PRIVATE, prepareSentInvitation],
];
