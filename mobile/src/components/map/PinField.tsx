import { type Coordinate, formatCoordinate } from '@hoverbook/core/geo/coordinate';
import { DEFAULT_MAP_CENTER } from '@hoverbook/core/geo/tile-set';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useLanguage } from '../../i18n/strings';
import type { FieldProps } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { PinPicker } from './PinPicker';
import { describeCoordinate } from './placeLabels';

interface PinFieldProps extends FieldProps {
  value: Coordinate | null;
  /** Where the map opens while there is no value, such as a city's center. */
  defaultCenter?: Coordinate;
  onChange(value: Coordinate): void;
}

/** A form field for a WGS-84 coordinate, picked on the map. */
export function PinField(props: PinFieldProps) {
  const { value, defaultCenter = DEFAULT_MAP_CENTER, onChange, ...fieldProps } = props;
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        hint={value ? formatCoordinate(value) : undefined}
        {...fieldProps}
        icon={MapPin}
        valueText={value ? describeCoordinate(value, language) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinPicker
          title={fieldProps.label}
          initialCoordinate={value ?? defaultCenter}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
