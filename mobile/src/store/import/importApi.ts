import type { Page } from '@hoverbook/core/common/paging';
import { MINUTE_MS } from '@hoverbook/core/common/time';
import type {
  ImportDefaults,
  ImportJob,
  ListedEntry,
  Outcome,
} from '@hoverbook/core/import/import-job';
import { api, PAGE_NUMBER_OPTIONS } from '../api';

/** Sending, parsing or saving a file of 20 MB does not fit in the usual timeout. */
export const IMPORT_TIMEOUT_MS = 5 * MINUTE_MS;

const importApi = api.enhanceEndpoints({ addTagTypes: ['Editor', 'Place'] }).injectEndpoints({
  endpoints: build => ({
    getImportJob: build.query<ImportJob, string>({
      query: id => ({ url: `/imports/${id}` }),
    }),
    listImportEntries: build.infiniteQuery<
      Page<ListedEntry>,
      { id: string; outcome: Outcome },
      number
    >({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      query: ({ queryArg: { id, outcome }, pageParam }) => ({
        url: `/imports/${id}/entries`,
        params: { outcome, page: pageParam },
      }),
    }),
    commitImport: build.mutation<ImportJob, { id: string; defaults: ImportDefaults }>({
      query: ({ id, defaults }) => ({
        method: 'POST',
        url: `/imports/${id}/commit`,
        data: defaults,
        timeout: IMPORT_TIMEOUT_MS,
      }),
      invalidatesTags: ['Editor', 'Place'],
    }),
  }),
});

export const { useGetImportJobQuery, useListImportEntriesInfiniteQuery, useCommitImportMutation } =
  importApi;
