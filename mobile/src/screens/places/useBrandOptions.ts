import { localizeResource } from '@hoverbook/core/common/language';
import type { Option } from '../../components/options';
import { useLanguage } from '../../i18n/strings';
import { useListBrandsQuery } from '../../store/catalog/catalogApi';
import { useOfflineCopy } from '../../store/useOfflineCopy';

/** Each brand's id and name. Empty until the brands have loaded. */
export function useBrandOptions(): Option<string>[] {
  const language = useLanguage();
  const { currentData: brands = [] } = useOfflineCopy(useListBrandsQuery());
  return brands.map(brand => ({ value: brand.id, label: localizeResource(brand, language).name }));
}

export function listBrandNames(brandOptions: Option<string>[], brandIds: string[]): string[] {
  return brandOptions.filter(({ value }) => brandIds.includes(value)).map(({ label }) => label);
}
