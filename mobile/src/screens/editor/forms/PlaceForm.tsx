import { findCity } from '@hoverbook/core/geo/regions';
import { PLACE_KIND_NAMES, PLACE_KINDS } from '@hoverbook/core/places/place';
import {
  type PlaceFormValues,
  type PlaceInput,
  placeInputSchema,
} from '@hoverbook/core/places/place-input';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useBrandOptions } from '../../../components/catalog/useBrandOptions';
import { FormTextField } from '../../../components/form/FormTextField';
import { PickerField } from '../../../components/form/PickerField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { CityPicker } from '../../../components/map/CityPicker';
import { createOptions } from '../../../components/options';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ResourceFormProps } from '../editSession';
import { CategoriesField } from '../fields/CategoriesField';
import type { ControlProps } from '../fields/fieldProps';
import { FormSection } from '../fields/FormSection';
import { MultiSelectField } from '../fields/MultiSelectField';
import { SelectField } from '../fields/SelectField';
import { TranslatedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';
import { CoordinateFields } from './CoordinateFields';

const BLANK_PLACE: Omit<PlaceFormValues, 'kind'> = {
  name: '',
  phone: '',
  address: '',
  city: '',
  lat: '',
  lng: '',
  datum: 'wgs84',
  brandIds: [],
  licenceCategories: [],
  en: { name: '', address: '' },
};

/** `city` holds the city's code, which also determines the province. */
function createPlaceValues({
  province,
  cityCode,
  lat,
  lng,
  en,
  ...fields
}: PlaceInput): PlaceFormValues {
  return {
    ...fields,
    city: cityCode,
    lat: String(lat),
    lng: String(lng),
    datum: 'wgs84',
    en: en ?? BLANK_PLACE.en,
  };
}

function CityCodeField({ control }: ControlProps<PlaceFormValues, PlaceInput>) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'city' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('city')}
        valueText={findCity(field.value)?.name[language]}
        error={fieldState.error && t('chooseOne')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CityPicker
          selectedCode={field.value}
          onSelectCity={city => field.onChange(city.code)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PlaceForm({ session }: ResourceFormProps<'places'>) {
  const { initialInput, preset } = session;
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const brandOptions = useBrandOptions();
  const form = useSchemaForm(
    placeInputSchema,
    initialInput
      ? createPlaceValues(initialInput)
      : { ...BLANK_PLACE, kind: preset.kind ?? 'dealer' },
  );
  const { control } = form;
  const [kind, licenceCategories = []] = useWatch({ control, name: ['kind', 'licenceCategories'] });
  return (
    <RecordForm session={session} form={form}>
      <FormSection title={t('basics')}>
        <SelectField
          control={control}
          name="kind"
          label={t('type')}
          options={createOptions(PLACE_KINDS, PLACE_KIND_NAMES, language)}
        />
        <TranslatedField control={control} name="name" englishName="en.name" label={t('name')} />
        <FormTextField control={control} name="phone" label={t('phone')} inputMode="tel" />
        <MultiSelectField
          control={control}
          name="brandIds"
          label={t('brands')}
          options={brandOptions}
        />
        {(kind === 'school' || licenceCategories.length > 0) && (
          <CategoriesField
            control={control}
            name="licenceCategories"
            label={t('taughtCategories')}
          />
        )}
      </FormSection>
      <FormSection title={t('location')}>
        <CityCodeField control={control} />
        <TranslatedField
          control={control}
          name="address"
          englishName="en.address"
          label={t('address')}
        />
        <CoordinateFields form={form} />
      </FormSection>
    </RecordForm>
  );
}
