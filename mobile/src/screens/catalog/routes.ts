import type { RouteTable } from '../../navigation/routeTable';

export type CatalogParamList = {
  Model: { id: string };
  Favourites: undefined;
  MyReviews: undefined;
};

export const catalogRoutes: RouteTable<CatalogParamList> = {};
