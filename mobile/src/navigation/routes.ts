import type { LicenceCategory } from '@hoverbook/core/exam/categories';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type AccountParamList, accountRoutes } from '../screens/account/routes';
import { type CatalogParamList, catalogRoutes } from '../screens/catalog/routes';
import { type CircleParamList, circleRoutes } from '../screens/circle/routes';
import { type EditorParamList, editorRoutes } from '../screens/editor/routes';
import { type ExamParamList, examRoutes } from '../screens/exam/routes';
import { type ImportParamList, importRoutes } from '../screens/import/routes';
import { type MeParamList, meRoutes } from '../screens/me/routes';
import { type NearbyParamList, nearbyRoutes } from '../screens/nearby/routes';
import { type PlacesParamList, placesRoutes } from '../screens/places/routes';
import { type StudyParamList, studyRoutes } from '../screens/study/routes';
import type { RouteTable } from './routeTable';

export type TabParamList = {
  Catalog: undefined;
  Exam: { category?: LicenceCategory } | undefined;
  Nearby: undefined;
  Circle: undefined;
  Me: undefined;
};

type StackParamList = AccountParamList &
  CatalogParamList &
  CircleParamList &
  EditorParamList &
  ExamParamList &
  ImportParamList &
  MeParamList &
  NearbyParamList &
  PlacesParamList &
  StudyParamList;

export type RootParamList = StackParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

export const TAB_ROUTES: RouteTable<TabParamList> = {
  Catalog: { path: '', load: () => import('../screens/catalog/CatalogHomeScreen') },
  Exam: { path: 'exam', load: () => import('../screens/exam/ExamHomeScreen') },
  Nearby: { path: 'nearby', load: () => import('../screens/nearby/NearbyScreen') },
  Circle: { path: 'circle', load: () => import('../screens/circle/CircleScreen') },
  Me: { path: 'me', load: () => import('../screens/me/MeScreen') },
};

export const STACK_ROUTES: RouteTable<StackParamList> = {
  ...accountRoutes,
  ...catalogRoutes,
  ...circleRoutes,
  ...editorRoutes,
  ...examRoutes,
  ...importRoutes,
  ...meRoutes,
  ...nearbyRoutes,
  ...placesRoutes,
  ...studyRoutes,
};
