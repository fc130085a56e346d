// A small form that validates with `schema`, runs `action` and shows its error. `children` gets the control.
import { Button, Column, Notice } from '..';
import { useAction } from '../../hooks/useAction';
import { useZodForm } from '../../hooks/useZodForm';

export default function ActionForm({ schema, defaultValues, action, submitLabel, onDone, children }) {
  const form = useZodForm(schema, { defaultValues });
  const { run, isBusy, errorMessage } = useAction(action);
  const submitForm = form.handleSubmit(async (values) => {
    const { ok } = await run(values);
    if (ok) onDone();
  });
  return (
    <Column>
      {children({ control: form.control, onSubmitEditing: submitForm })}
      <Notice message={errorMessage} />
      <Button label={submitLabel} size="large" isBusy={isBusy} onPress={submitForm} />
    </Column>
  );
}
