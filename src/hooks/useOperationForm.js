import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ACCOUNT_OPERATIONS } from '../../functions/domain/memberships/operations';
import { useZodForm } from './useZodForm';

/**
 * The form of one of ACCOUNT_OPERATIONS, validated by the endpoint's own schema. `textSchemas` replaces the
 * fields that are typed as text. `input` is the current values parsed, or null while they are invalid.
 */
export function useOperationForm(operationName, defaultValues, textSchemas) {
  const { rule, shape } = ACCOUNT_OPERATIONS[operationName];
  const schema = z.object({ ...shape, ...textSchemas });
  const form = useZodForm(schema, { defaultValues: { note: '', ...defaultValues } });
  const values = useWatch({ control: form.control });
  return { endpointName: operationName, rule, form, values, input: schema.safeParse(values).data ?? null };
}
