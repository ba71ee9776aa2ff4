import type { CodeRequest, LoginRequest, LoginResponse } from '@hoverbook/core/account/sign-in';
import type { ProfileUpdate, User } from '@hoverbook/core/account/user';
import { api } from '../api';
import type { AppThunk } from '../createAppStore';
import { saveUser, startSession } from '../sessionThunks';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, CodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/code', data }),
    }),
    logIn: build.mutation<LoginResponse, LoginRequest>({
      query: data => ({ method: 'POST', url: '/auth/login', data }),
    }),
    updateProfile: build.mutation<User, ProfileUpdate>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
    }),
  }),
});

export const { useRequestCodeMutation } = accountApi;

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
