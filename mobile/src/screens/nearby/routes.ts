import type { RouteTable } from '../../navigation/routeTable';

export type NearbyParamList = {
  Pilot: { id: string };
  Invitations: undefined;
  BlockedMembers: undefined;
};

export const nearbyRoutes: RouteTable<NearbyParamList> = {};
