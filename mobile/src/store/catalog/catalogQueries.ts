import { isNotFoundError } from '../../services/apiError';
import { listLoadedItems } from '../api';
import { useUser } from '../hooks';
import { useOfflineCopy } from '../useOfflineCopy';
import { useGetOwnModelDataQuery, useListFavouritesInfiniteQuery } from './activityApi';
import { useGetModelQuery, useListBrandsQuery } from './catalogApi';

export function useBrands() {
  return useOfflineCopy(useListBrandsQuery());
}

/** While mounted, this also keeps the member's favourites stored for offline use. */
export function useFavourites() {
  return useOfflineCopy(useListFavouritesInfiniteQuery(undefined, { skip: !useUser() }));
}

/** A favourite opens offline even if its own page was never opened on this device. */
export function useModel(id: string) {
  const query = useOfflineCopy(useGetModelQuery(id));
  const favourite = listLoadedItems(useFavourites().currentData).find(model => model.id === id);
  const isDeleted = isNotFoundError(query.error);
  return {
    ...query,
    isInFavourites: favourite !== undefined,
    currentData: isDeleted ? undefined : (query.currentData ?? favourite),
  };
}

/** Skipped for a visitor. */
export function useOwnModelData(modelId: string) {
  return useOfflineCopy(useGetOwnModelDataQuery(modelId, { skip: !useUser() }));
}
