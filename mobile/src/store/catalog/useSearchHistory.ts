import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectOwnerId } from '../sessionSlice';
import {
  addSearchQuery,
  clearSearchHistory,
  readSearchHistory,
  syncSearchHistory,
} from './searchHistory';

export function useSearchHistory() {
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(selectOwnerId);
  const [queries, setQueries] = useState<string[]>([]);
  const lastSyncRef = useRef(Promise.resolve());

  const refreshQueries = useCallback(async () => {
    setQueries(await dispatch(readSearchHistory()));
    lastSyncRef.current = lastSyncRef.current.then(() => dispatch(syncSearchHistory()));
    await lastSyncRef.current;
    setQueries(await dispatch(readSearchHistory()));
  }, [dispatch]);

  useEffect(() => void refreshQueries(), [refreshQueries, ownerId]);

  return {
    queries,
    async addQuery(query: string) {
      await dispatch(addSearchQuery(query));
      await refreshQueries();
    },
    async clearQueries() {
      // An upload that finished after the deletion would bring its query back.
      await lastSyncRef.current;
      await dispatch(clearSearchHistory());
      setQueries([]);
    },
  };
}
