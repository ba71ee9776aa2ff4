import { randomUUID } from 'node:crypto';
import { slicePage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { invitationInputSchema, invitationQuerySchema } from '@hoverbook/core/nearby/invitation';
import {
  assertCanSend,
  getInvitationStatus,
  getNextStatus,
  listAllowedActions,
} from '@hoverbook/core/nearby/invitation-rules';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import { consumeQuota, getAuthor, isBlocked, type NearbyState } from './nearbyState';
import { parseBody, parseInput, requireUser, type ServerContext } from './serverContext';

export function addInvitationRoutes(server: ServerContext, nearby: NearbyState) {
  const { app, users } = server;
  const invitationsByRetryKey = new Map();

  const serializeInvitation = invitation => ({
    ...invitation,
    fromUser: getAuthor(server, invitation.fromUserId),
    toUser: getAuthor(server, invitation.toUserId),
    status: getInvitationStatus(invitation, Date.now()),
  });

  function listOwnInvitations(userId: string, box?: string) {
    return nearby.invitations.filter(({ fromUserId, toUserId }) => {
      const isSent = fromUserId === userId && box !== 'received';
      const isReceived = toUserId === userId && box !== 'sent';
      return (isSent || isReceived) && users.has(fromUserId) && users.has(toUserId);
    });
  }

  function requireInvitation(request) {
    const invitations = listOwnInvitations(requireUser(server, request).id);
    const invitation = invitations.find(({ id }) => id === request.req.param('id'));
    if (!invitation) throw commonRefusals.notFound();
    return invitation;
  }

  /** Stores an invitation without applying the rules for sending one. */
  function addInvitation(fromUserId: string, input) {
    const invitation = {
      id: randomUUID(),
      fromUserId,
      status: 'pending',
      createdAt: new Date().toISOString(),
      ...input,
      meetAt: new Date(input.meetAt).toISOString(),
    };
    nearby.invitations.unshift(invitation);
    return invitation;
  }

  app.get('/invitations', request => {
    const { id } = requireUser(server, request);
    const query = parseInput(invitationQuerySchema, request.req.query());
    const invitations = listOwnInvitations(id, query.box)
      .map(serializeInvitation)
      .filter(({ status }) => !query.status || status === query.status);
    const openInvitations = invitations
      .filter(invitation => listAllowedActions(invitation, id, Date.now()).length > 0)
      .sort((first, second) => first.meetAt.localeCompare(second.meetAt));
    const closedInvitations = invitations.filter(
      invitation => !openInvitations.includes(invitation),
    );
    return request.json(slicePage(query, [...openInvitations, ...closedInvitations]));
  });

  app.get('/invitations/:id', request =>
    request.json(serializeInvitation(requireInvitation(request))),
  );

  app.post('/invitations', async request => {
    const { id } = requireUser(server, request);
    const input = await parseBody(invitationInputSchema, request);
    const retryKey = `${id} ${request.req.header('idempotency-key') ?? randomUUID()}`;
    if (!invitationsByRetryKey.has(retryKey)) {
      assertCanSend(input, id, Date.now());
      if (!users.has(input.toUserId)) throw commonRefusals.notFound();
      if (isBlocked(nearby, id, input.toUserId)) throw nearbyRefusals.blocked();
      consumeQuota(nearby, id, 'invitation');
      invitationsByRetryKey.set(retryKey, addInvitation(id, input));
    }
    return request.json(serializeInvitation(invitationsByRetryKey.get(retryKey)), 201);
  });

  for (const action of ['accept', 'decline', 'cancel'] as const) {
    app.post(`/invitations/:id/${action}`, request => {
      const { id } = requireUser(server, request);
      const invitation = requireInvitation(request);
      invitation.status = getNextStatus(invitation, action, id, Date.now());
      return request.json(serializeInvitation(invitation));
    });
  }

  return { addInvitation };
}
