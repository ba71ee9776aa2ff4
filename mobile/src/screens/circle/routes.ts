import type { RouteTable } from '../../navigation/routeTable';

export type CircleParamList = {
  Post: { id: string };
  MyPosts: undefined;
};

export const circleRoutes: RouteTable<CircleParamList> = {};
