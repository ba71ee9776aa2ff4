import type { RouteTable } from '../../navigation/routeTable';

export type EditorParamList = {
  Editor: undefined;
};

export const editorRoutes: RouteTable<EditorParamList> = {};
