import type { Model } from '@hoverbook/core/catalog/model';
import { useOfflineCopy } from '../useOfflineCopy';
import { useListModelsByIdsQuery } from './catalogApi';

/** The loaded models among `ids` (at most 100), in that order, from one request. */
export function useModelsByIds(ids: readonly string[]): Model[] {
  const query = useOfflineCopy(useListModelsByIdsQuery(ids, { skip: ids.length === 0 }));
  // `data` holds the previous response, which keeps the other models in view while `ids` changes.
  const models = query.currentData ?? query.data ?? [];
  return models.filter(model => ids.includes(model.id));
}
