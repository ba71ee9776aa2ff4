import { DAY_MS } from '@hoverbook/core/common/time';
import { invitationSchema } from '@hoverbook/core/nearby/invitation';
import { beforeEach, expect, test } from 'vitest';
import { createInvitationInput } from '../../core/test/nearby-factories';
import { describeContract } from './servers';

describeContract('invitations', ({ signInMember }) => {
  let sender;
  let recipient;

  beforeEach(async () => {
    [sender, recipient] = await Promise.all([signInMember(), signInMember()]);
  });

  const postInvitation = (overrides = {}, headers = {}) =>
    sender.post('/invitations', createInvitationInput(recipient.id, overrides), headers);
  const sendInvitation = async (overrides = {}) => (await postInvitation(overrides)).body.id;
  const applyAction = (member, id, action) => member.post(`/invitations/${id}/${action}`);
  const listIds = async (member, query = '') =>
    (await member.get(`/invitations?${query}`)).body.items.map(({ id }) => id);

  test('a new invitation is pending and discloses only the public fields of both members', async () => {
    const { status, body } = await postInvitation();
    expect([status, body.status]).toEqual([201, 'pending']);
    expect(body).toEqual(invitationSchema.parse(body));
  });

  test("an invitation is in the sender's sent box and the recipient's received box", async () => {
    const id = await sendInvitation();
    expect([await listIds(sender, 'box=sent'), await listIds(sender, 'box=received')]).toEqual([
      [id],
      [],
    ]);
    expect([
      await listIds(recipient, 'box=sent'),
      await listIds(recipient, 'box=received'),
    ]).toEqual([[], [id]]);
  });

  test('the sender sees that the recipient accepted', async () => {
    const id = await sendInvitation();
    await applyAction(recipient, id, 'accept');
    expect((await sender.get(`/invitations/${id}`)).body.status).toBe('accepted');
  });

  test('open invitations are listed first, soonest meeting first', async () => {
    const sendForDay = day =>
      sendInvitation({ meetAt: new Date(Date.now() + day * DAY_MS).toISOString() });
    const [soonerId, laterId, declinedId] = [
      await sendForDay(2),
      await sendForDay(3),
      await sendForDay(1),
    ];
    await applyAction(recipient, declinedId, 'decline');
    expect(await listIds(recipient)).toEqual([soonerId, laterId, declinedId]);
  });

  test('the pending filter omits answered invitations', async () => {
    const [pendingId, acceptedId] = [await sendInvitation(), await sendInvitation()];
    await applyAction(recipient, acceptedId, 'accept');
    expect(await listIds(recipient, 'status=pending')).toEqual([pendingId]);
  });

  test('the sender cannot accept', async () => {
    expect((await applyAction(sender, await sendInvitation(), 'accept')).status).toBe(403);
  });

  test('of two answers sent at once, one wins and the other gets 409', async () => {
    const id = await sendInvitation();
    const responses = await Promise.all([
      applyAction(recipient, id, 'accept'),
      applyAction(recipient, id, 'decline'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a third member can neither see nor answer an invitation', async () => {
    const [id, stranger] = [await sendInvitation(), await signInMember()];
    expect(await listIds(stranger)).toEqual([]);
    expect((await stranger.get(`/invitations/${id}`)).status).toBe(404);
    expect((await applyAction(stranger, id, 'accept')).status).toBe(404);
  });

  test.each([
    [{ meetAt: '2020-01-01T00:00:00Z' }, 400, 'past_meeting'],
    [{ meetAt: '2099-01-01T10:00' }, 400, 'invalid_input'],
    [{ theme: 'volcano' }, 400, 'invalid_input'],
    [{ lat: 91 }, 400, 'invalid_input'],
    [{ toUserId: '7d444840-9dc0-41d1-b245-5ffdce74fad2' }, 404, 'not_found'],
  ])('an invitation with %o is refused', async (overrides, expectedStatus, expectedCode) => {
    const { status, body } = await postInvitation(overrides);
    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });

  test('a member cannot invite themselves, however the id is cased', async () => {
    expect((await postInvitation({ toUserId: sender.id.toUpperCase() })).body.code).toBe(
      'self_invitation',
    );
  });

  test('a message holds 200 emoji but not 201 (scenario 28)', async () => {
    expect((await postInvitation({ message: '🚁'.repeat(200) })).status).toBe(201);
    expect((await postInvitation({ message: '🚁'.repeat(201) })).status).toBe(400);
  });

  test('of 25 invitations sent at once to different pilots, 15 get 429', async () => {
    const recipients = await Promise.all(Array.from({ length: 25 }, () => signInMember()));
    const responses = await Promise.all(
      recipients.map(({ id }) => postInvitation({ toUserId: id })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(15).fill(429),
    ]);
  });

  test('cancelled invitations count toward the daily limit', async () => {
    for (let count = 0; count < 10; count++)
      await applyAction(sender, await sendInvitation(), 'cancel');
    expect((await postInvitation()).body.code).toBe('invitation_daily_limit');
  });

  test('retries with one Idempotency-Key create one invitation', async () => {
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => postInvitation({}, { 'idempotency-key': 'retry' })),
    );
    const ids = new Set(responses.map(({ body }) => body.id));
    expect([...ids]).toEqual(await listIds(sender));
    expect(ids.size).toBe(1);
  });

  test('a block refuses invitations either way', async () => {
    await recipient.put(`/blocks/${sender.id}`);
    expect((await postInvitation()).status).toBe(403);
    expect((await recipient.post('/invitations', createInvitationInput(sender.id))).status).toBe(
      403,
    );
  });

  test("a block cancels the pair's pending and accepted invitations, and no others", async () => {
    const [pendingId, acceptedId, declinedId] = [
      await sendInvitation(),
      await sendInvitation(),
      await sendInvitation(),
    ];
    await sendInvitation({ toUserId: (await signInMember()).id });
    await applyAction(recipient, acceptedId, 'accept');
    await applyAction(recipient, declinedId, 'decline');

    await recipient.put(`/blocks/${sender.id}`);
    expect((await listIds(sender, 'status=cancelled')).sort()).toEqual(
      [pendingId, acceptedId].sort(),
    );
  });
});
