import { useDiscardGuard } from './useDiscardGuard';
import { useToday } from './useNow';
import { useZodForm } from './useZodForm';

/** Returns the form of one listing `section`, filled from `draft`. Leaving with unsaved input asks first. */
export function useListingForm(section, draft) {
  const today = useToday(draft.timeZone);
  const form = useZodForm(section.getSchema(draft), { defaultValues: section.getValues(draft, today) });
  const { isDirty, isSubmitting } = form.formState;
  // A successful save leaves the screen from inside its submit handler.
  useDiscardGuard(isDirty && !isSubmitting);
  return form;
}
