import type { RouteTable } from '../../navigation/routeTable';

export type ImportParamList = {
  Import: { kind: 'questions' | 'places' };
  ExportQuestions: undefined;
};

export const importRoutes: RouteTable<ImportParamList> = {};
