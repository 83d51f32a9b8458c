import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';
import { SwitchRow, type ToggleRowProps } from './toggle-rows';

interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & Omit<ToggleRowProps, 'value' | 'onChange'>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={Boolean(value)} onChange={onChange} {...props} />;
}
