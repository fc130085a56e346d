import { useEffect } from 'react';

/** Calls `onChange(values)` whenever a value of the react-hook-form `form` changes. */
export function useFormSubscription(form, onChange) {
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [form, onChange],
  );
}
