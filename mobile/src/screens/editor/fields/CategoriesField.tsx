import { describeCategories } from '@hoverbook/core/editor/describe-categories';
import type { FieldValues } from 'react-hook-form';
import { createCategoryOptions } from '../../../components/options';
import { useLanguage } from '../../../i18n/strings';
import type { BoundFieldProps } from './fieldProps';
import { MultiSelectField } from './MultiSelectField';

export function CategoriesField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
) {
  const language = useLanguage();
  return (
    <MultiSelectField
      {...props}
      options={createCategoryOptions(language)}
      describeValues={categories => describeCategories(categories, language)}
    />
  );
}
