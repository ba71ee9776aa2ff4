import type { Page } from '@hoverbook/core/common/paging';
import type { Post } from '@hoverbook/core/community/post';
import type {
  Report,
  ReportedPost,
  ReportInput,
  ReviewDecision,
} from '@hoverbook/core/community/report';
import { PAGE_NUMBER_OPTIONS } from '../api';
import { postApi } from './postApi';

export const reportApi = postApi
  .enhanceEndpoints({ addTagTypes: ['ReportedPosts'] })
  .injectEndpoints({
    endpoints: build => ({
      reportPost: build.mutation<Report, ReportInput>({
        query: data => ({ method: 'POST', url: '/reports', data }),
        invalidatesTags: report => (report ? [{ type: 'Post', id: report.postId }] : []),
      }),
      listReportedPosts: build.infiniteQuery<Page<ReportedPost>, void, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ pageParam: page }) => ({ url: '/reported-posts', params: { page } }),
        providesTags: ['ReportedPosts'],
      }),
      reviewPost: build.mutation<Post, { id: string; decision: ReviewDecision }>({
        query: ({ id, decision }) => ({
          method: 'POST',
          url: `/posts/${id}/${decision}`,
          data: {},
        }),
        invalidatesTags: ['ReportedPosts', 'PostList', 'Post'],
      }),
    }),
  });

export const { useReportPostMutation, useListReportedPostsInfiniteQuery, useReviewPostMutation } =
  reportApi;
