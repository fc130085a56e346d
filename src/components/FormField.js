// Binds any field of the kit, given as `as`, to the react-hook-form field `name`.
import { Controller } from 'react-hook-form';
import TextField from './TextField';

export default function FormField({ control, name, as: Input = TextField, ...inputProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Input
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...inputProps}
        />
      )}
    />
  );
}
