import { describeCategories } from '@hoverbook/core/editor/describe-categories';
import { getCategoryName, LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import type { FieldValues } from 'react-hook-form';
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
      options={LICENCE_CATEGORIES.map(value => ({
        value,
        label: getCategoryName(value)[language],
      }))}
      describeValues={categories => describeCategories(categories, language)}
    />
  );
}
