import type { InvitationBox } from '@hoverbook/core/nearby/invitation';
import type { RouteTable } from '../../navigation/routeTable';

export type NearbyParamList = {
  /** `distanceKm` and `cityCode` say where the search that led here found the pilot. */
  Pilot: { id: string; distanceKm?: number; cityCode?: string };
  InvitationForm: { toUserId: string; cityCode?: string };
  Invitations: { box?: InvitationBox } | undefined;
  BlockedMembers: undefined;
};

export const nearbyRoutes: RouteTable<NearbyParamList> = {
  Pilot: { path: 'pilots/:id', parse: { distanceKm: Number }, load: () => import('./PilotScreen') },
  InvitationForm: { path: 'pilots/:toUserId/invite', load: () => import('./InvitationFormScreen') },
  Invitations: { path: 'invitations', load: () => import('./InvitationsScreen') },
  BlockedMembers: { path: 'blocked', load: () => import('./BlockedMembersScreen') },
};
