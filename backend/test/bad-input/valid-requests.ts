import { RESOURCES } from '@hoverbook/core/editor/resources';
import { listDefaultPaperRules } from '@hoverbook/core/exam/paper-rule';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { createApiClient, createEmail } from '../api-client';
import { createPost } from '../community';
import { createInput, createRecord } from '../editor-records';
import { seedMembers } from '../seed-members';
import { createImage } from '../upload-image';
import { createSampleValue } from './sample-values';

const PASTED_TABLE = 'stem,A,B,answer,chapter,categories\nWhich one?,This,That,A,law,vtol-vlos';

const createRecordId = async ({ client }, resource) => (await createRecord(client, resource)).id;
const createMemberId = async ({ server }) => (await seedMembers(server.dataSource, 1))[0].id;
const createPostId = async ({ client }) => (await createPost(client)).id;
const createModelId = context => createRecordId(context, 'models');

async function createResourceId({ client }, path, body) {
  return (await client.post(path, body)).body.id;
}

/** Values that a schema cannot supply, such as the id of an existing row, by field name. */
const FIELD_FACTORIES = {
  email: createEmail,
  code: () => '123456',
  modelId: createModelId,
  postId: createPostId,
  priceCny: () => 5000,
  questionId: context => createRecordId(context, 'questions'),
  toUserId: createMemberId,
  userId: createMemberId,
  'x-cell': () => 'ws10k0',
};

/** Values for `{id}`, by the path segment before it. */
const ID_FACTORIES = {
  ...Object.fromEntries(RESOURCES.map(name => [name, context => createRecordId(context, name)])),
  'paper-rules': () => listDefaultPaperRules()[0].id,
  imports: context =>
    createResourceId(context, '/imports/text', { kind: 'questions', text: PASTED_TABLE }),
  pilots: createMemberId,
  posts: createPostId,
  comments: async context =>
    createResourceId(context, '/comments', { postId: await createPostId(context), text: 'Nice' }),
  invitations: async context =>
    createResourceId(context, '/invitations', createInvitationInput(await createMemberId(context))),
};

export const getBodySchema = route => route.requestBody?.content['application/json']?.schema;

function createParameterValue(context, route, { name, schema, required }) {
  const resource = /([^/]+)\/\{id\}/.exec(route.path)?.[1];
  const createValue = name === 'id' ? ID_FACTORIES[resource] : FIELD_FACTORIES[name];
  if (createValue) return createValue(context);
  return required ? createSampleValue(schema) : undefined;
}

async function createJsonBody(context, route) {
  const [, resource] = route.path.split('/');
  if (RESOURCES.includes(resource)) return createInput(context.client, resource);
  const body = createSampleValue(getBodySchema(route));
  for (const name of Object.keys(body)) {
    if (FIELD_FACTORIES[name]) body[name] = await FIELD_FACTORIES[name](context);
  }
  return body;
}

export function createFileBody(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'sample');
  return form;
}

/**
 * A request that passes the validation of `route`, from a new editor so that every route admits it.
 * It holds its parameters by location (`path`, `query`, `header`), and its `body`.
 */
export async function createValidRequest(server, route) {
  const [editor] = await seedMembers(server.dataSource, 1, 'editor');
  const context = { server, client: createApiClient(server.url, editor.token) };
  const request = { path: {}, query: {}, header: { authorization: `Bearer ${editor.token}` } };
  for (const parameter of route.parameters) {
    const value = await createParameterValue(context, route, parameter);
    if (value !== undefined) request[parameter.in][parameter.name] = value;
  }
  if (!route.requestBody) return request;
  const body = getBodySchema(route)
    ? await createJsonBody(context, route)
    : createFileBody(await createImage().png().toBuffer());
  return { ...request, body };
}
