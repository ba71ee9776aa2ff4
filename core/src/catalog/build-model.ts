import type { Model, ViewCounts } from './model';
import type { ModelInput } from './model-input';
import { getMedianPriceCny } from './purchase-prices';
import { summarizeRating } from './rating';
import { isNewRelease } from './release';
import { listSpecItems } from './specs';

export interface ModelRecord extends ModelInput, ViewCounts {
  id: string;
  starCounts: number[];
  /** The prices of the reports from `getPriceWindowStart` on. */
  recentPricesFen: number[];
}

/** Adds the derived fields to a stored model. */
export function buildModel({ recentPricesFen, ...record }: ModelRecord, today: string): Model {
  // `record` is already a copy. Spreading it again takes twice as long as the rest of this function.
  return Object.assign(record, summarizeRating(record.starCounts), {
    specs: listSpecItems(record.specs),
    isNew: isNewRelease(record.releaseDate, today),
    purchasePriceMedianCny: getMedianPriceCny(recentPricesFen),
    purchasePriceCount: recentPricesFen.length,
  });
}
