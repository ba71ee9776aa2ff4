import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../../components/SwitchRow';
import { space } from '../../../theme/tokens';
import type { BoundFieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.row}>
      <SwitchRow title={label} isOn={field.value} onChange={field.onChange} />
    </View>
  );
}

// Cancels the row's own padding, because the section's card already has it.
const styles = StyleSheet.create({
  row: { marginHorizontal: -space.lg, marginVertical: -space.sm },
});
