import {
  CHINA_BOUNDS,
  type Coordinate,
  isInsideBox,
  roundCoordinate,
} from '@hoverbook/core/geo/coordinate';
import { convertDatum, type Datum, DATUM_NAMES, DATUMS } from '@hoverbook/core/geo/datums';
import { findCity, findNearestCity } from '@hoverbook/core/geo/regions';
import {
  type PlaceFormValues,
  type PlaceInput,
  typedDegreesSchema,
} from '@hoverbook/core/places/place-input';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormTextField } from '../../../components/form/FormTextField';
import { Grid } from '../../../components/Grid';
import { PinField } from '../../../components/map/PinField';
import { createOptions } from '../../../components/options';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { SelectField } from '../fields/SelectField';

const typedCoordinateSchema = z.object({ lat: typedDegreesSchema, lng: typedDegreesSchema });

/** The WGS-84 position of the typed coordinates, or null while they are not a position in China. */
function findPin(
  typedCoordinate: z.input<typeof typedCoordinateSchema>,
  datum: Datum,
): Coordinate | null {
  const { data: coordinate } = typedCoordinateSchema.safeParse(typedCoordinate);
  if (!coordinate || !isInsideBox(coordinate, CHINA_BOUNDS)) return null;
  return convertDatum(coordinate, datum, 'wgs84');
}

/** A pin on the map, and the same position as typed coordinates with their datum. */
export function CoordinateFields({
  form,
}: {
  form: UseFormReturn<PlaceFormValues, unknown, PlaceInput>;
}) {
  const { control, setValue } = form;
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const [cityCode, lat, lng, datum = 'wgs84'] = useWatch({
    control,
    name: ['city', 'lat', 'lng', 'datum'],
  });
  const changeOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function applyPin(pin: Coordinate) {
    const coordinate = roundCoordinate(pin);
    if (!cityCode) setValue('city', findNearestCity(coordinate).code, changeOptions);
    setValue('datum', 'wgs84', changeOptions);
    setValue('lng', String(coordinate.lng), changeOptions);
    setValue('lat', String(coordinate.lat), changeOptions);
  }

  return (
    <>
      <PinField
        label={t('pin')}
        value={findPin({ lat, lng }, datum)}
        defaultCenter={findCity(cityCode)?.center}
        onChange={applyPin}
      />
      <Grid>
        <FormTextField control={control} name="lat" label={t('latitude')} inputMode="decimal" />
        <FormTextField control={control} name="lng" label={t('longitude')} inputMode="decimal" />
      </Grid>
      <SelectField
        control={control}
        name="datum"
        label={t('datum')}
        options={createOptions(DATUMS, DATUM_NAMES, language)}
      />
    </>
  );
}
