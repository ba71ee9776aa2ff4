import type { CursorPage, Page } from '@hoverbook/core/common/paging';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';
import { type ApiError, convertToApiError } from '../services/apiError';
import type { Services } from '../services/Services';

const MAX_FRESH_AGE_SECONDS = 30;

interface ApiRequest extends AxiosRequestConfig {
  /** Pass one key for every try of the same create. A POST without one gets a new key. */
  idempotencyKey?: string;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  const { http } = queryApi.extra as Services;
  const { idempotencyKey, ...config } = request;
  if (config.method === 'POST') {
    config.headers = { ...config.headers, 'Idempotency-Key': idempotencyKey ?? createUuid() };
  }
  try {
    const response = await http.request({ ...config, signal: queryApi.signal });
    return { data: response.data };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

/** Each area adds its endpoints with `enhanceEndpoints({addTagTypes}).injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_FRESH_AGE_SECONDS,
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for a list with page numbers. */
export const PAGE_NUMBER_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: ({ page, pageSize, total }: Page<unknown>) =>
    page * pageSize < total ? page + 1 : undefined,
};

/** `infiniteQueryOptions` for a feed. axios omits the null cursor of the first page. */
export const CURSOR_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (lastPage: CursorPage<unknown>) => lastPage.nextCursor,
};

/** The items of every loaded page of an infinite query. */
export function listLoadedItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
