import { pageQuerySchema, slicePage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { getCellCenter } from '@hoverbook/core/geo/cells';
import { coordinateSchema } from '@hoverbook/core/geo/coordinate';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { listAllowedActions } from '@hoverbook/core/nearby/invitation-rules';
import { memberIdSchema } from '@hoverbook/core/nearby/member-id';
import {
  AUTO_CITY,
  CELL_HEADER,
  createPilot,
  MAX_LISTED_PILOTS,
  nearbyQuerySchema,
  parseCellHeader,
} from '@hoverbook/core/nearby/pilot';
import { createPilotLocation, roundDistanceKm } from '@hoverbook/core/nearby/pilot-location';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import { SAMPLE_CATALOG } from '../../../core/test/catalog-factories';
import { addInvitationRoutes } from './invitationRoutes';
import {
  consumeQuota,
  createNearbyState,
  getAuthor,
  isBlocked,
  type NearbyState,
} from './nearbyState';
import { parseBody, parseInput, requireUser, type ServerContext } from './serverContext';

const MODEL_TAGS = SAMPLE_CATALOG.models.map(({ id, name, en }) => ({
  id,
  name,
  en: { name: en.name },
}));

function addPilotRoutes(server: ServerContext, nearby: NearbyState) {
  const { app, users } = server;

  function listVisiblePilots(viewerId: string) {
    return [...users.values()]
      .filter(({ id, shareLocation }) => shareLocation && nearby.locations.has(id))
      .filter(({ id }) => id !== viewerId && !isBlocked(nearby, viewerId, id))
      .map(user => ({ pilot: createPilot(user, MODEL_TAGS), ...nearby.locations.get(user.id) }));
  }

  function searchByCity(viewerId: string, cityCode: string | null) {
    return listVisiblePilots(viewerId)
      .filter(location => cityCode !== null && location.cityCode === cityCode)
      .map(({ pilot }) => ({ ...pilot, distanceKm: null, pin: null }));
  }

  function searchByRadius(viewerId: string, cell: string | undefined, radiusKm: number) {
    if (!cell) throw nearbyRefusals.locationRequired();
    return listVisiblePilots(viewerId)
      .map(({ pilot, lat, lng }) => ({
        ...pilot,
        pin: { lat, lng },
        distanceKm: getDistanceKm(getCellCenter(cell), { lat, lng }),
      }))
      .filter(pilot => pilot.distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .map(pilot => ({ ...pilot, distanceKm: roundDistanceKm(pilot.distanceKm) }));
  }

  app.put('/location', async request => {
    const user = requireUser(server, request);
    const position = await parseBody(coordinateSchema, request);
    if (!user.shareLocation) throw nearbyRefusals.locationNotShared();
    nearby.receivedPositions.push(position);
    nearby.locations.set(user.id, createPilotLocation(position));
    return request.body(null, 204);
  });

  app.get('/nearby', request => {
    const { id, shareLocation } = requireUser(server, request);
    const query = parseInput(nearbyQuerySchema, request.req.query());
    const storedCell = shareLocation ? nearby.locations.get(id)?.geohash6 : undefined;
    const cell = parseCellHeader(request.req.header(CELL_HEADER)) ?? storedCell;
    consumeQuota(nearby, id, 'search');
    const cityCode = query.city === AUTO_CITY ? nearby.ipCityCode : (query.city ?? null);
    const pilots = query.city ? searchByCity(id, cityCode) : searchByRadius(id, cell, query.radius);
    return request.json({ ...slicePage(query, pilots.slice(0, MAX_LISTED_PILOTS)), cityCode });
  });

  app.get('/pilots/:id', request => {
    const viewer = requireUser(server, request);
    const user = users.get(parseInput(memberIdSchema, request.req.param('id')));
    if (!user) throw commonRefusals.notFound();
    if (isBlocked(nearby, viewer.id, user.id)) throw nearbyRefusals.blocked();
    return request.json({
      ...createPilot(user, MODEL_TAGS),
      city: user.city,
      createdAt: user.createdAt,
    });
  });
}

function addBlockRoutes(server: ServerContext, nearby: NearbyState) {
  const { app, users } = server;
  const readMemberIds = request => [
    requireUser(server, request).id,
    parseInput(memberIdSchema, request.req.param('userId')),
  ];

  app.get('/blocks', request => {
    const blockerId = requireUser(server, request).id;
    const members = [...users.keys()]
      .filter(id => nearby.blocks.has([blockerId, id].join()))
      .map(id => getAuthor(server, id));
    return request.json(slicePage(parseInput(pageQuerySchema, request.req.query()), members));
  });

  app.put('/blocks/:userId', request => {
    const memberIds = readMemberIds(request);
    const [blockerId, blockedId] = memberIds;
    if (blockerId === blockedId) throw nearbyRefusals.selfBlock();
    if (!users.has(blockedId)) throw commonRefusals.notFound();
    nearby.blocks.add(memberIds.join());
    for (const invitation of nearby.invitations) {
      const isBetweenPair =
        memberIds.includes(invitation.fromUserId) && memberIds.includes(invitation.toUserId);
      const isOpen = listAllowedActions(invitation, blockerId, Date.now()).length > 0;
      if (isBetweenPair && isOpen) invitation.status = 'cancelled';
    }
    return request.body(null, 204);
  });

  app.delete('/blocks/:userId', request => {
    nearby.blocks.delete(readMemberIds(request).join());
    return request.body(null, 204);
  });
}

export function addNearbyRoutes(server: ServerContext) {
  const nearby = createNearbyState();
  addPilotRoutes(server, nearby);
  addBlockRoutes(server, nearby);
  return { nearby, ...addInvitationRoutes(server, nearby) };
}
