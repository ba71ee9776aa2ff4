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

export const studyRoutes: RouteTable<StudyParamList> = {
  KeyPoints: { path: 'key-points', load: () => import('./KeyPointsScreen') },
  KeyPoint: { path: 'key-points/:id', load: () => import('./KeyPointScreen') },
  ChapterSummaries: { path: 'summaries', load: () => import('./ChapterSummariesScreen') },
  NumbersSheet: { path: 'numbers', load: () => import('./NumbersSheetScreen') },
  RuleChanges: { path: 'rule-changes', load: () => import('./RuleChangesScreen') },
  Guides: { path: 'guides', load: () => import('./GuidesScreen') },
  Guide: { path: 'guides/:id', load: () => import('./GuideScreen') },
};
