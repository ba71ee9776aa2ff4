import type { CursorPage } from '@hoverbook/core/common/paging';
import type { FeedSort } from '@hoverbook/core/community/feed';
import type { LikeState, Post, PostContent } from '@hoverbook/core/community/post';
import { convertInvalidIdError } from '../../services/apiError';
import { PROFILE_TAG } from '../account/accountApi';
import { api, CURSOR_OPTIONS } from '../api';
import { BLOCKS_TAG } from '../nearby/blockApi';

export type PostListName = FeedSort | 'own';

/** Everything that shows an author is refetched after a block or a profile edit. */
export const AUTHOR_TAGS = [BLOCKS_TAG, PROFILE_TAG] as const;

export const postApi = api
  .enhanceEndpoints({ addTagTypes: [...AUTHOR_TAGS, 'PostList', 'Post'] })
  .injectEndpoints({
    endpoints: build => ({
      listPosts: build.infiniteQuery<CursorPage<Post>, PostListName, string | null>({
        infiniteQueryOptions: CURSOR_OPTIONS,
        query: ({ queryArg: listName, pageParam: cursor }) =>
          listName === 'own'
            ? { url: '/me/posts', params: { cursor } }
            : { url: '/posts', params: { cursor, sort: listName } },
        providesTags: (_data, _error, id) => [...AUTHOR_TAGS, { type: 'PostList', id }],
      }),
      getPost: build.query<Post, string>({
        query: id => ({ url: `/posts/${encodeURIComponent(id)}` }),
        transformErrorResponse: convertInvalidIdError,
        providesTags: (_data, _error, id) => [...AUTHOR_TAGS, { type: 'Post', id }],
      }),
      createPost: build.mutation<Post, PostContent & { idempotencyKey: string }>({
        query: ({ idempotencyKey, ...data }) => ({
          method: 'POST',
          url: '/posts',
          data,
          idempotencyKey,
        }),
        invalidatesTags: post => (post ? ['PostList'] : []),
      }),
      updatePost: build.mutation<Post, PostContent & { id: string }>({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/posts/${id}`, data }),
      }),
      deletePost: build.mutation<void, string>({
        query: id => ({ method: 'DELETE', url: `/posts/${id}` }),
      }),
      setLike: build.mutation<LikeState, { id: string; isLiked: boolean }>({
        query: ({ id, isLiked }) =>
          isLiked
            ? { method: 'PUT', url: `/posts/${id}/like`, data: {} }
            : { method: 'DELETE', url: `/posts/${id}/like` },
      }),
    }),
  });

export const { useListPostsInfiniteQuery, useGetPostQuery } = postApi;
