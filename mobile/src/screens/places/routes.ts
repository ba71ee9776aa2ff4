import type { RouteTable } from '../../navigation/routeTable';

export type PlacesParamList = {
  Places: { kind: 'dealer' | 'repair' | 'school'; brandId?: string; licenceCategory?: string };
};

export const placesRoutes: RouteTable<PlacesParamList> = {};
