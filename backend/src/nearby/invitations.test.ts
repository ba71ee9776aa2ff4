import { DAY_MS, HOUR_MS } from '@hoverbook/core/common/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { startTestServer } from '../../test/test-server';

let server;
let sender;
let recipient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2030-06-01T23:30:00+08:00');
  [sender, recipient] = await Promise.all([server.signInMember(), server.signInMember()]);
});
afterAll(() => server.close());

const postInvitation = (toUserId = recipient.id) =>
  sender.post('/invitations', createInvitationInput(toUserId, {}, server.clock.getTimeMs()));

const countReceived = async status =>
  (await recipient.get(`/invitations?box=received&status=${status}`)).body.total;

async function exhaustQuota() {
  for (let count = 0; count < 10; count++) await postInvitation();
}

test('a pending invitation is listed as expired after its meeting time', async () => {
  await postInvitation();
  server.clock.advanceTime(DAY_MS);
  expect([await countReceived('pending'), await countReceived('expired')]).toEqual([0, 1]);
  expect((await sender.get('/invitations')).body.items).toMatchObject([{ status: 'expired' }]);
});

test('an expired invitation cannot be accepted', async () => {
  const { body } = await postInvitation();
  server.clock.advanceTime(DAY_MS);
  expect((await recipient.post(`/invitations/${body.id}/accept`)).status).toBe(409);
});

test('the daily limit resets at midnight in China', async () => {
  await exhaustQuota();
  expect((await postInvitation()).status).toBe(429);
  server.clock.advanceTime(HOUR_MS);
  expect((await postInvitation()).status).toBe(201);
});

test("the daily limit holds after the recipient's account is deleted", async () => {
  await exhaustQuota();
  await recipient.delete('/me');
  expect((await postInvitation((await server.signInMember()).id)).status).toBe(429);
});

test('refused invitations do not count toward the daily limit', async () => {
  for (let count = 0; count < 10; count++) await postInvitation(crypto.randomUUID());
  expect((await postInvitation()).status).toBe(201);
});

test('no invitation stays pending when sending races with a block', async () => {
  for (let round = 0; round < 10; round++) {
    await Promise.all([postInvitation(), recipient.put(`/blocks/${sender.id}`)]);
    expect(await countReceived('pending')).toBe(0);
    await recipient.delete(`/blocks/${sender.id}`);
  }
});

test('deleting an account removes its invitations', async () => {
  await postInvitation();
  await sender.delete('/me');
  expect((await recipient.get('/invitations')).body.items).toEqual([]);
});
