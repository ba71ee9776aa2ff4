import type { Model } from '@hoverbook/core/catalog/model';
import { formatYuan } from '@hoverbook/core/catalog/prices';
import type { Language } from '@hoverbook/core/common/language';
import { catalogStrings } from './catalogStrings';

export function formatRetailPrice(model: Model, language: Language): string {
  const t = catalogStrings[language];
  if (model.retailPriceCny === null) return t('priceOnRequest');
  const price = formatYuan(model.retailPriceCny);
  return model.isPriceApproximate ? t('approximatePrice', { price }) : price;
}
