import type { RouteTable } from '../../navigation/routeTable';

export type StudyParamList = {
  KeyPoints: undefined;
  KeyPoint: { id: string };
  Guides: undefined;
};

export const studyRoutes: RouteTable<StudyParamList> = {};
