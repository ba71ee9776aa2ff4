import type { RouteTable } from '../../navigation/routeTable';

export type CircleParamList = {
  Post: { id: string };
  /** With `postId`, edits that post. */
  Compose: { postId?: string } | undefined;
  MyPosts: undefined;
  ReportedPosts: undefined;
};

export const circleRoutes: RouteTable<CircleParamList> = {
  Post: { path: 'posts/:id', load: () => import('./PostScreen') },
  Compose: { path: 'circle/compose', load: () => import('./ComposeScreen') },
  MyPosts: { path: 'me/posts', load: () => import('./MyPostsScreen') },
  ReportedPosts: { path: 'editor/reported-posts', load: () => import('./ReportedPostsScreen') },
};
