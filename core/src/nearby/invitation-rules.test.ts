import { expect, test } from 'vitest';
import { createInvitationInput } from '../../test/nearby-factories';
import {
  assertCanSend,
  getInvitationStatus,
  getNextStatus,
  listAllowedActions,
} from './invitation-rules';

const MEET_AT = '2030-06-01T10:00:00+08:00';
const MEET_AT_MS = Date.parse(MEET_AT);

const createInvitation = status => ({
  ...createInvitationInput('recipient'),
  meetAt: MEET_AT,
  status,
});

test.each([
  ['pending', 'recipient', ['decline', 'accept']],
  ['pending', 'sender', ['cancel']],
  ['accepted', 'recipient', ['cancel']],
  ['accepted', 'sender', ['cancel']],
  ['declined', 'recipient', []],
  ['cancelled', 'sender', []],
])('on a %s invitation, the %s may %j', (status, memberId, expectedActions) => {
  expect(listAllowedActions(createInvitation(status), memberId, MEET_AT_MS - 1)).toEqual(
    expectedActions,
  );
});

test('a pending invitation expires exactly at its meeting time', () => {
  expect(getInvitationStatus(createInvitation('pending'), MEET_AT_MS - 1)).toBe('pending');
  expect(getInvitationStatus(createInvitation('pending'), MEET_AT_MS)).toBe('expired');
});

test('an accepted invitation stays accepted after its meeting time', () => {
  expect(getInvitationStatus(createInvitation('accepted'), MEET_AT_MS + 1)).toBe('accepted');
});

test('an accepted invitation cannot be cancelled from its meeting time on', () => {
  expect(() => getNextStatus(createInvitation('accepted'), 'cancel', 'sender', MEET_AT_MS)).toThrow(
    expect.objectContaining({ status: 409 }),
  );
});

test('a meeting at the present instant cannot be proposed', () => {
  expect(() => assertCanSend(createInvitation('pending'), 'sender', MEET_AT_MS)).toThrow(
    'Choose a time in the future',
  );
});
