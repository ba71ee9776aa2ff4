import { MAX_FAILURES_PER_CODE } from '@hoverbook/core/account/sign-in';
import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { DAILY_QUOTAS } from '@hoverbook/core/nearby/quotas';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAMPLE_CATALOG } from '../../../core/test/catalog-factories';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { createEmail } from '../api-client';
import { startBackingServices } from '../backing-services';
import { createPost } from '../community';
import { createRecord, updateRecord } from '../editor-records';
import { seedCatalog } from '../seed-catalog';
import { seedMembers } from '../seed-members';
import { connectTestSocket } from '../test-socket';
import { uploadImage } from '../upload-image';
import { startApiProcess } from './api-process';
import { listStoredCounts, WORKLOADS } from './workloads';

let services;
let apis;

beforeAll(async () => {
  services = await startBackingServices();
  await seedCatalog(services);
  apis = await Promise.all([0, 1].map(() => startApiProcess(services.environment)));
});
afterAll(async () => {
  await Promise.all(apis.map(api => api.stop()));
  await services.close();
});

/** Sends `count` concurrent requests, alternating between the processes. */
function sendToBoth(count, sendRequest) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(apis[index % 2], index)),
  );
}

async function requestCode() {
  const email = createEmail();
  await apis[0].createClient().post('/auth/code', { email });
  return { email, code: services.inbox.findLatestCode(email) };
}

test.each(WORKLOADS)('$name sent to both processes are stored once', async ({ createWrites }) => {
  const writes = await createWrites(services.dataSource, apis[0]);
  await Promise.all(writes.map(write => sendToBoth(2, write.sendRequest)));
  expect(await listStoredCounts(apis[1], writes)).toEqual([1]);
});

test('a sign-in code is accepted once', async () => {
  const credentials = await requestCode();
  const responses = await sendToBoth(6, api => api.createClient().post('/auth/login', credentials));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('the processes share the limit on wrong codes', async () => {
  const { email, code } = await requestCode();
  const credentials = { email, code: code === '000000' ? '111111' : '000000' };
  const responses = await sendToBoth(12, api =>
    api.createClient().post('/auth/login', credentials),
  );
  expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(
    MAX_FAILURES_PER_CODE,
  );
});

test('the processes share the daily invitation limit', async () => {
  const { limit } = DAILY_QUOTAS.invitation;
  const [sender, ...recipients] = await seedMembers(services.dataSource, 2 * limit + 1);
  const responses = await sendToBoth(recipients.length, (api, index) =>
    api.createClient(sender).post('/invitations', createInvitationInput(recipients[index].id)),
  );
  expect(responses.filter(({ status }) => status === 201)).toHaveLength(limit);
});

test("a member's view counts once", async () => {
  const [member] = await seedMembers(services.dataSource, 1);
  const modelPath = `/models/${SAMPLE_CATALOG.models[0].id}`;
  await sendToBoth(6, api => api.createClient(member).post(`${modelPath}/views`));
  expect((await apis[0].createClient().get(modelPath)).body.views30d).toBe(1);
});

test('likes sent to both processes are all counted', async () => {
  const members = await seedMembers(services.dataSource, 20);
  const post = await createPost(apis[0].createClient(members[0]));
  await sendToBoth(20, (api, index) =>
    api.createClient(members[index]).put(`/posts/${post.id}/like`),
  );
  expect((await apis[1].createClient().get(`/posts/${post.id}`)).body.likeCount).toBe(20);
});

test("an editor's change in one process is read at once from the other", async () => {
  const [editor] = await seedMembers(services.dataSource, 1, 'editor');
  const model = await createRecord(apis[0].createClient(editor), 'models');
  const readModel = () => apis[1].createClient().get(`/models/${model.id}`);
  await readModel();
  await updateRecord(apis[0].createClient(editor), 'models', model, { name: 'Renamed' });
  expect((await readModel()).body.name).toBe('Renamed');
});

test('an image uploaded to one process is served by the other', async () => {
  const [member] = await seedMembers(services.dataSource, 1);
  const imageUrl = await uploadImage(apis[0].createClient(member));
  expect((await apis[1].createClient().get(imageUrl)).status).toBe(200);
});

test('an event raised in one process reaches a socket of the other', async () => {
  const [sender, recipient] = await seedMembers(services.dataSource, 2);
  const client = await connectTestSocket(apis[1].url, recipient.token);
  await apis[0].createClient(sender).post('/invitations', createInvitationInput(recipient.id));
  expect((await client.readFrame()).event).toBe('invitation.created');
});

test('a sign-out in one process closes the socket in the other', async () => {
  const [member] = await seedMembers(services.dataSource, 1);
  const client = await connectTestSocket(apis[1].url, member.token);
  await apis[0].createClient(member).post('/auth/logout');
  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});
