import type { RouteTable } from '../../navigation/routeTable';

export type StudyParamList = {
  KeyPoints: undefined;
  KeyPoint: { id: string };
  ChapterSummaries: undefined;
  NumbersSheet: undefined;
  RuleChanges: undefined;
  Guides: undefined;
  Guide: { id: string };
};

export const studyRoutes: RouteTable<StudyParamList> = {};
