import type { Author } from '@hoverbook/core/account/user';
import type { Page } from '@hoverbook/core/common/paging';
import { api, PAGE_NUMBER_OPTIONS } from '../api';
import { INVITATIONS_TAG } from './invitationApi';

/** A query of any area that provides this tag is refetched after a block or an unblock. */
export const BLOCKS_TAG = 'Blocks';

const blockApi = api
  .enhanceEndpoints({ addTagTypes: [BLOCKS_TAG, INVITATIONS_TAG] })
  .injectEndpoints({
    endpoints: build => ({
      listBlockedMembers: build.infiniteQuery<Page<Author>, void, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ pageParam: page }) => ({ url: '/blocks', params: { page } }),
        providesTags: [BLOCKS_TAG],
      }),
      blockMember: build.mutation<void, string>({
        query: userId => ({ method: 'PUT', url: `/blocks/${userId}`, data: {} }),
        invalidatesTags: [BLOCKS_TAG, INVITATIONS_TAG],
      }),
      unblockMember: build.mutation<void, string>({
        query: userId => ({ method: 'DELETE', url: `/blocks/${userId}` }),
        invalidatesTags: [BLOCKS_TAG],
      }),
    }),
  });

export const {
  useListBlockedMembersInfiniteQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
} = blockApi;
