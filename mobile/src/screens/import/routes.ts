import type { ImportKind } from '@hoverbook/core/import/import-job';
import type { RouteTable } from '../../navigation/routeTable';

export type ImportParamList = {
  Import: { kind: ImportKind };
  ExportQuestions: undefined;
};

export const importRoutes: RouteTable<ImportParamList> = {
  Import: { path: 'import/:kind(questions|places)', load: () => import('./ImportScreen') },
  ExportQuestions: { path: 'export/questions', load: () => import('./ExportQuestionsScreen') },
};
