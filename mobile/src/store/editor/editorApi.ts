import type { Page } from '@hoverbook/core/common/paging';
import type { DependentGroup } from '@hoverbook/core/editor/dependents';
import type { PriceReport } from '@hoverbook/core/editor/price-reports';
import type { QuestionFeedback } from '@hoverbook/core/editor/question-feedback';
import type { RecordSummary } from '@hoverbook/core/editor/record-summaries';
import type { EditorOverview, RecordFilters, RecordIdentity } from '@hoverbook/core/editor/records';
import type { Resource } from '@hoverbook/core/editor/resources';
import { api, PAGE_NUMBER_OPTIONS } from '../api';

interface RecordAddress {
  resource: Resource;
  id: string;
}

export interface VersionedAddress extends RecordAddress {
  version: string;
}

interface RecordCreation {
  resource: Resource;
  input: object;
  idempotencyKey: string;
}

type RecordListParams = RecordFilters & { resource: Resource; q: string };

/** Records refer to each other, so any write refreshes every query on screen that shows one. */
const CONTENT_TAGS = ['Editor', 'Brand', 'Model', 'Article', 'Place'] as const;

const getRecordUrl = ({ resource, id }: RecordAddress) => `/${resource}/${encodeURIComponent(id)}`;

const editorApi = api
  .enhanceEndpoints({ addTagTypes: [...CONTENT_TAGS, 'ReportedPosts', 'PurchasePrice'] })
  .injectEndpoints({
    endpoints: build => ({
      getEditorOverview: build.query<EditorOverview, void>({
        query: () => ({ url: '/editor/overview' }),
        providesTags: ['Editor', 'ReportedPosts'],
      }),

      listRecords: build.infiniteQuery<Page<RecordSummary>, RecordListParams, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ queryArg: { resource, ...filters }, pageParam }) => ({
          url: `/editor/${resource}`,
          params: { ...filters, page: pageParam },
        }),
        providesTags: ['Editor'],
      }),
      /** The record's other fields depend on `resource`, which an endpoint's type cannot express. */
      getRecord: build.query<RecordIdentity, RecordAddress>({
        query: address => ({ url: `/editor${getRecordUrl(address)}` }),
        // A form must never open on a cached version.
        keepUnusedDataFor: 0,
      }),
      listDependents: build.query<DependentGroup[], RecordAddress>({
        query: address => ({ url: `/editor${getRecordUrl(address)}/dependents` }),
        keepUnusedDataFor: 0,
      }),
      createRecord: build.mutation<RecordIdentity, RecordCreation>({
        query: ({ resource, input, idempotencyKey }) => ({
          method: 'POST',
          url: `/${resource}`,
          data: input,
          idempotencyKey,
        }),
        invalidatesTags: CONTENT_TAGS,
      }),
      updateRecord: build.mutation<RecordIdentity, VersionedAddress & { input: object }>({
        query: ({ input, version, ...address }) => ({
          method: 'PUT',
          url: getRecordUrl(address),
          params: { version },
          data: input,
        }),
        invalidatesTags: CONTENT_TAGS,
      }),
      deleteRecord: build.mutation<void, VersionedAddress>({
        query: ({ version, ...address }) => ({
          method: 'DELETE',
          url: getRecordUrl(address),
          params: { version },
        }),
        invalidatesTags: CONTENT_TAGS,
      }),

      getQuestionFeedback: build.query<QuestionFeedback, string>({
        query: id => ({ url: `/editor/questions/${id}/feedback` }),
        providesTags: ['Editor'],
      }),
      listReportedQuestions: build.infiniteQuery<Page<QuestionFeedback>, void, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ pageParam }) => ({ url: '/reported-questions', params: { page: pageParam } }),
        providesTags: ['Editor'],
      }),
      resolveQuestionReports: build.mutation<void, string[]>({
        query: reportIds => ({
          method: 'POST',
          url: '/question-reports/resolve',
          data: { reportIds },
        }),
        invalidatesTags: ['Editor'],
      }),

      listPriceReports: build.infiniteQuery<Page<PriceReport>, { modelId?: string }, number>({
        infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
        query: ({ queryArg, pageParam }) => ({
          url: '/purchase-prices',
          params: { ...queryArg, page: pageParam },
        }),
        providesTags: ['PurchasePrice'],
      }),
    }),
  });

export const {
  useGetEditorOverviewQuery,
  useListRecordsInfiniteQuery,
  useGetRecordQuery,
  useLazyGetRecordQuery,
  useListDependentsQuery,
  useCreateRecordMutation,
  useUpdateRecordMutation,
  useDeleteRecordMutation,
  useGetQuestionFeedbackQuery,
  useListReportedQuestionsInfiniteQuery,
  useResolveQuestionReportsMutation,
  useListPriceReportsInfiniteQuery,
} = editorApi;
