import type { RouteTable } from '../../navigation/routeTable';

export type MeParamList = {
  Privacy: undefined;
};

export const meRoutes: RouteTable<MeParamList> = {};
