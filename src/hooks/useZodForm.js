import { toNestErrors } from '@hookform/resolvers';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '../../functions/domain/schemas';
import { translateError } from '../i18n/translateError';

/** react-hook-form validated by a zod `schema`, with each field's error message already translated. */
export function useZodForm(schema, options) {
  const { t, i18n } = useTranslation();

  function resolveValues(values, _context, resolverOptions) {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const issue of result.error.issues) {
      const message = translateError(t, describeIssue(issue));
      errors[issue.path.join('.') || 'form'] ??= { type: issue.code, message };
    }
    return { values: {}, errors: toNestErrors(errors, resolverOptions) };
  }

  const form = useForm({ ...options, resolver: resolveValues });

  // Errors hold translated text, so a change of language has to validate again.
  useEffect(() => {
    if (form.formState.isSubmitted) form.trigger();
  }, [form, i18n.language]);

  return form;
}
