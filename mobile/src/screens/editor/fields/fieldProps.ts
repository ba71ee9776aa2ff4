import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** A field that is bound to the value at `name` in a form. */
export interface BoundFieldProps<Values extends FieldValues, Output> extends ControlProps<
  Values,
  Output
> {
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
