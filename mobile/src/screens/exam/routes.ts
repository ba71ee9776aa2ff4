import type { RouteTable } from '../../navigation/routeTable';

export type ExamParamList = {
  ExamHistory: undefined;
};

export const examRoutes: RouteTable<ExamParamList> = {};
