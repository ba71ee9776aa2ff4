import { useCallback, useEffect, useState } from 'react';
import { SerialQueue } from '../../services/SerialQueue';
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
  const [syncQueue] = useState(() => new SerialQueue());

  const refreshQueries = useCallback(async () => {
    setQueries(await dispatch(readSearchHistory()));
    await syncQueue.runTask(() => dispatch(syncSearchHistory()));
    setQueries(await dispatch(readSearchHistory()));
  }, [dispatch, syncQueue]);

  useEffect(() => void refreshQueries(), [refreshQueries, ownerId]);

  return {
    queries,
    async addQuery(query: string) {
      await dispatch(addSearchQuery(query));
      await refreshQueries();
    },
    async clearQueries() {
      // An upload that finished after the deletion would bring its query back.
      await syncQueue.waitForTasks();
      await dispatch(clearSearchHistory());
      setQueries([]);
    },
  };
}
