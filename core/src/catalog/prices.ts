import type { Language } from '../common/language';
import type { Model } from './model';

const FEN_PER_YUAN = 100;
const PRICE_ON_REQUEST_TEXT = { zh: '价格面议', en: 'Price on request' };
const APPROXIMATE_PREFIX = { zh: '约 ', en: 'about ' };

export function convertToFen(yuan: number): number {
  return Math.round(yuan * FEN_PER_YUAN);
}

export function convertToYuan(fen: number): number {
  return fen / FEN_PER_YUAN;
}

export function convertOptionalToFen(yuan: number | null): number | null {
  return yuan === null ? null : convertToFen(yuan);
}

export function convertOptionalToYuan(fen: number | null): number | null {
  return fen === null ? null : convertToYuan(fen);
}

/** `¥4,788` or `¥1,436.40`. */
export function formatYuan(yuan: number): string {
  const decimal = Number.isInteger(yuan) ? String(yuan) : yuan.toFixed(2);
  return `¥${decimal.replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
}

function getPricePrefix(model: Model, language: Language): string {
  return model.isPriceApproximate ? APPROXIMATE_PREFIX[language] : '';
}

export function formatRetailPrice(model: Model, language: Language): string {
  if (model.retailPriceCny === null) return PRICE_ON_REQUEST_TEXT[language];
  return getPricePrefix(model, language) + formatYuan(model.retailPriceCny);
}

/** One figure when both ends are equal, and null when the model has no price. */
export function formatPriceRange(model: Model, language: Language): string | null {
  if (model.priceMinCny === null || model.priceMaxCny === null) return null;
  const distinctEnds = [...new Set([model.priceMinCny, model.priceMaxCny])];
  return getPricePrefix(model, language) + distinctEnds.map(formatYuan).join(' – ');
}
