import type { ReactNode } from 'react';
import { isNotFoundError } from '../services/apiError';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or failed state. Earlier data outlasts a failed refetch. */
export function QueryView<Data>({ query, children: renderData }: QueryViewProps<Data>) {
  const { currentData, error, isFetching, refetch } = query;
  const isDeleted = isNotFoundError(error);
  if (currentData !== undefined && !isDeleted) return renderData(currentData);
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return <Skeleton />;
}
