import type { Page } from '@hoverbook/core/common/paging';
import type { Invitation, InvitationBox, InvitationInput } from '@hoverbook/core/nearby/invitation';
import type { InvitationAction } from '@hoverbook/core/nearby/invitation-rules';
import { api, PAGE_NUMBER_OPTIONS } from '../api';

export const INVITATIONS_TAG = 'Invitations';

const invitationApi = api.enhanceEndpoints({ addTagTypes: [INVITATIONS_TAG] }).injectEndpoints({
  endpoints: build => ({
    listInvitations: build.infiniteQuery<Page<Invitation>, InvitationBox, number>({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      query: ({ queryArg: box, pageParam: page }) => ({
        url: '/invitations',
        params: { box, page },
      }),
      providesTags: [INVITATIONS_TAG],
    }),
    /** The number of invitations awaiting the member's answer, and the first of them to expire. */
    getPendingInvitations: build.query<Page<Invitation>, void>({
      query: () => ({
        url: '/invitations',
        params: { box: 'received', status: 'pending', pageSize: 1 },
      }),
      providesTags: [INVITATIONS_TAG],
    }),
    sendInvitation: build.mutation<Invitation, { data: InvitationInput; idempotencyKey: string }>({
      query: request => ({ ...request, method: 'POST', url: '/invitations' }),
      invalidatesTags: [INVITATIONS_TAG],
    }),
    applyInvitationAction: build.mutation<Invitation, { id: string; action: InvitationAction }>({
      query: ({ id, action }) => ({
        method: 'POST',
        url: `/invitations/${id}/${action}`,
        data: {},
      }),
      invalidatesTags: [INVITATIONS_TAG],
    }),
  }),
});

export const {
  useListInvitationsInfiniteQuery,
  useGetPendingInvitationsQuery,
  useSendInvitationMutation,
  useApplyInvitationActionMutation,
} = invitationApi;

export const refetchInvitations = () => invitationApi.util.invalidateTags([INVITATIONS_TAG]);
