import { localizeResource } from '@hoverbook/core/common/language';
import { useLanguage } from '../../i18n/strings';
import { useBrands } from '../../store/catalog/catalogQueries';
import type { Option } from '../options';

/** Each brand's id and name. Empty until the brands have loaded. */
export function useBrandOptions(): Option<string>[] {
  const language = useLanguage();
  const { currentData: brands = [] } = useBrands();
  return brands.map(brand => ({ value: brand.id, label: localizeResource(brand, language).name }));
}

export function listBrandNames(brandOptions: Option<string>[], brandIds: string[]): string[] {
  return brandOptions.filter(({ value }) => brandIds.includes(value)).map(({ label }) => label);
}
