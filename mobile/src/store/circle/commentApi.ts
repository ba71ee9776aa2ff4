import type { CursorPage } from '@hoverbook/core/common/paging';
import type { Comment, CommentInput } from '@hoverbook/core/community/comment';
import { CURSOR_OPTIONS } from '../api';
import { AUTHOR_TAGS, postApi } from './postApi';

function listChangedTags(_data: unknown, error: unknown, { postId }: { postId: string }) {
  if (error) return [];
  return [
    { type: 'Comments', id: postId },
    { type: 'Post', id: postId },
  ] as const;
}

const commentApi = postApi.enhanceEndpoints({ addTagTypes: ['Comments'] }).injectEndpoints({
  endpoints: build => ({
    listComments: build.infiniteQuery<CursorPage<Comment>, string, string | null>({
      infiniteQueryOptions: CURSOR_OPTIONS,
      query: ({ queryArg: postId, pageParam: cursor }) => ({
        url: '/comments',
        params: { postId, cursor },
      }),
      providesTags: (_data, _error, id) => [...AUTHOR_TAGS, { type: 'Comments', id }],
    }),
    createComment: build.mutation<Comment, CommentInput & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/comments',
        data,
        idempotencyKey,
      }),
      invalidatesTags: listChangedTags,
    }),
    deleteComment: build.mutation<void, Comment>({
      query: ({ id }) => ({ method: 'DELETE', url: `/comments/${id}` }),
      invalidatesTags: listChangedTags,
    }),
  }),
});

export const { useListCommentsInfiniteQuery, useCreateCommentMutation, useDeleteCommentMutation } =
  commentApi;
