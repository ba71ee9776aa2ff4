import type { RouteTable } from '../../navigation/routeTable';

export type AccountParamList = {
  SignIn: undefined;
};

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: { path: 'sign-in', load: () => import('./SignInScreen') },
};
