import { type Resource, RESOURCES } from '@hoverbook/core/editor/resources';
import type { Chapter } from '@hoverbook/core/exam/chapters';
import type { QuestionStatus } from '@hoverbook/core/exam/question';
import type { PlaceKind } from '@hoverbook/core/places/place';
import type { RouteTable } from '../../navigation/routeTable';

/** Initial values of a new record, taken from the filters of the list that it is added to. */
export type RecordPreset = { chapter?: Chapter; kind?: PlaceKind };

export type EditorParamList = {
  Editor: undefined;
  ReportedQuestions: undefined;
  PriceReports: undefined;
  Records: { resource: Resource; status?: QuestionStatus };
  /** Without `id`, the form creates a record. */
  Record: { resource: Resource; id?: string } & RecordPreset;
};

const RECORDS_PATH = `editor/:resource(${RESOURCES.join('|')})`;

export const editorRoutes: RouteTable<EditorParamList> = {
  Editor: { path: 'editor', load: () => import('./EditorScreen') },
  ReportedQuestions: {
    path: 'editor/reported-questions',
    load: () => import('./queues/ReportedQuestionsScreen'),
  },
  PriceReports: { path: 'editor/price-reports', load: () => import('./queues/PriceReportsScreen') },
  Records: { path: RECORDS_PATH, load: () => import('./RecordsScreen') },
  Record: { path: `${RECORDS_PATH}/form/:id?`, load: () => import('./RecordScreen') },
};
