import { useEffect, useState } from 'react';
import { isNotFoundError } from '../services/apiError';
import { getCacheKey } from '../services/storageKeys';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectOwnerId } from './sessionSlice';

interface CacheableQuery {
  endpointName?: string;
  originalArgs?: unknown;
  currentData?: unknown;
  error?: unknown;
}

/**
 * Makes a query readable offline and after a restart. Each response is stored, and until the next
 * one arrives the stored copy is returned as `currentData`.
 */
export function useOfflineCopy<Query extends CacheableQuery>(query: Query): Query {
  const { endpointName, originalArgs, currentData, error } = query;
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(selectOwnerId);
  const [storedCopy, setStoredCopy] = useState<{ key: string; data: unknown }>();
  const key =
    endpointName && getCacheKey(ownerId, `${endpointName}/${JSON.stringify(originalArgs)}`);
  const isDeleted = isNotFoundError(error);

  useEffect(() => {
    if (!key) return;
    void dispatch(async (_dispatch, _getState, { responseCache }) => {
      if (isDeleted) await responseCache.removeResponse(key);
      else if (currentData !== undefined) await responseCache.writeResponse(key, currentData);
      else setStoredCopy({ key, data: await responseCache.readResponse(key) });
    });
  }, [dispatch, key, currentData, isDeleted]);

  const usesStoredCopy = currentData === undefined && !isDeleted && storedCopy?.key === key;
  return usesStoredCopy ? { ...query, currentData: storedCopy?.data } : query;
}
