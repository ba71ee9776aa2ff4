import type { RouteTable } from '../../navigation/routeTable';

export type MeParamList = {
  EditProfile: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  About: undefined;
};

export const meRoutes: RouteTable<MeParamList> = {
  EditProfile: { path: 'me/profile', load: () => import('./EditProfileScreen') },
  DeleteAccount: { path: 'me/delete-account', load: () => import('./DeleteAccountScreen') },
  Privacy: { path: 'privacy', load: () => import('./PrivacyScreen') },
  About: { path: 'about', load: () => import('./AboutScreen') },
};
