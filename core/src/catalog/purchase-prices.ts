import type { Refusal } from '../common/refusal';
import { subtractDays } from '../common/time';
import type { PurchasePriceInput } from './member-data';
import { convertToFen, convertToYuan } from './prices';
import { catalogRefusals } from './refusals';

export const MAX_PRICE_REPORT_AGE_DAYS = 180;
const MIN_PRICE_REPORTS = 3;
const MIN_RETAIL_PERCENT = 30;
const MAX_RETAIL_PERCENT = 300;

/** The earliest `purchasedOn` that the median includes. */
export function getPriceWindowStart(today: string): string {
  return subtractDays(today, MAX_PRICE_REPORT_AGE_DAYS);
}

/** Null when there are too few reports. An even count gives the mean of the middle two. */
export function getMedianPriceCny(pricesFen: number[]): number | null {
  if (pricesFen.length < MIN_PRICE_REPORTS) return null;
  const sortedPrices = [...pricesFen].sort((first, second) => first - second);
  const middleIndex = (sortedPrices.length - 1) / 2;
  const middlePrices = sortedPrices.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  const meanFen = middlePrices.reduce((sum, price) => sum + price) / middlePrices.length;
  return convertToYuan(Math.round(meanFen));
}

/** The inclusive bounds of an acceptable report, in whole fen. */
function getPriceBounds(retailPriceCny: number) {
  const retailFen = convertToFen(retailPriceCny);
  return {
    minCny: convertToYuan(Math.ceil((retailFen * MIN_RETAIL_PERCENT) / 100)),
    maxCny: convertToYuan((retailFen * MAX_RETAIL_PERCENT) / 100),
  };
}

export function findPurchasePriceRefusal(
  { priceCny, purchasedOn }: Omit<PurchasePriceInput, 'modelId'>,
  retailPriceCny: number | null,
  today: string,
): Refusal | undefined {
  if (retailPriceCny === null) return catalogRefusals.noRetailPrice();
  if (purchasedOn > today) return catalogRefusals.futurePurchase();
  const { minCny, maxCny } = getPriceBounds(retailPriceCny);
  if (priceCny < minCny || priceCny > maxCny)
    return catalogRefusals.priceOutOfRange(minCny, maxCny);
  return undefined;
}
