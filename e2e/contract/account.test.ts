import { userSchema } from '@hoverbook/core/account/user';
import { expect, test } from 'vitest';
import { createEmail } from '../../backend/test/api-client';
import { describeContract } from './servers';

describeContract('account', ({ createVisitor, signInMember, findLatestCode }) => {
  test('a first sign-in creates a member who needs a nickname and shares no location', async () => {
    const { body } = await (await signInMember()).get('/me');
    expect(userSchema.strict().parse(body)).toMatchObject({
      role: 'member',
      needsNickname: true,
      shareLocation: false,
    });
  });

  test('a wrong code is refused', async () => {
    const email = createEmail();
    await createVisitor().post('/auth/code', { email });
    const code = findLatestCode(email) === '000000' ? '000001' : '000000';
    const { status, body } = await createVisitor().post('/auth/login', { email, code });
    expect([status, body.code]).toEqual([400, 'wrong_code']);
  });

  test('a nickname is trimmed and counted in code points', async () => {
    const nickname = '🚁'.repeat(20);
    const { body } = await (await signInMember()).patch('/me', { nickname: ` ${nickname} ` });
    expect(body).toMatchObject({ nickname, needsNickname: false });
  });

  test('a nickname of one character is refused', async () => {
    const { status, body } = await (await signInMember()).patch('/me', { nickname: '飞' });
    expect([status, body.message]).toEqual([400, 'nickname: Use at least 2 characters']);
  });

  test('a member cannot change their own role', async () => {
    const { body } = await (await signInMember()).patch('/me', { role: 'editor' });
    expect(body.role).toBe('member');
  });

  test('logout revokes the token', async () => {
    const member = await signInMember();
    await member.post('/auth/logout');
    expect((await member.get('/me')).status).toBe(401);
  });

  test('a visitor has no profile', async () => {
    expect((await createVisitor().get('/me')).body.code).toBe('sign_in_required');
  });
});
