import { type QueryResult, QueryView } from './QueryView';
import { Screen, ScrollContent } from './Screen';
import { Skeleton } from './Skeleton';

interface LoadingScreenProps {
  title: string;
  /** If this query fails, its error replaces the skeleton. */
  query?: QueryResult<unknown>;
}

/** Stands in for a whole `Screen` that cannot render until its data has loaded. */
export function LoadingScreen({ title, query }: LoadingScreenProps) {
  return (
    <Screen title={title}>
      <ScrollContent>
        {query ? <QueryView query={query}>{() => null}</QueryView> : <Skeleton />}
      </ScrollContent>
    </Screen>
  );
}
