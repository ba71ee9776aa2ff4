import type { ProfileSummary } from '@hoverbook/core/account/profile-summary';
import type { CodeRequest, LoginRequest, LoginResponse } from '@hoverbook/core/account/sign-in';
import type { ProfileUpdate, User } from '@hoverbook/core/account/user';
import { api } from '../api';
import type { AppThunk } from '../createAppStore';
import { saveUser, startSession } from '../sessionThunks';

/** A query of any area that provides this tag is refetched after the member edits their profile. */
export const PROFILE_TAG = 'Profile';

const accountApi = api.enhanceEndpoints({ addTagTypes: [PROFILE_TAG] }).injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, CodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/code', data }),
    }),
    logIn: build.mutation<LoginResponse, LoginRequest>({
      query: data => ({ method: 'POST', url: '/auth/login', data }),
    }),
    getProfileSummary: build.query<ProfileSummary, void>({
      query: () => ({ url: '/me/summary' }),
      providesTags: [PROFILE_TAG],
    }),
    updateProfile: build.mutation<User, ProfileUpdate>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: user => (user ? [PROFILE_TAG] : []),
    }),
  }),
});

export const { useRequestCodeMutation, useGetProfileSummaryQuery } = accountApi;

export function signIn(request: LoginRequest): AppThunk<Promise<User>> {
  return async dispatch => {
    const login = await dispatch(accountApi.endpoints.logIn.initiate(request)).unwrap();
    await dispatch(startSession(login));
    return login.user;
  };
}

export function updateProfile(update: ProfileUpdate): AppThunk<Promise<void>> {
  return async dispatch => {
    const user = await dispatch(accountApi.endpoints.updateProfile.initiate(update)).unwrap();
    await dispatch(saveUser(user));
  };
}
