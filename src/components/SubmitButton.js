// A form's main button, below the error of the `action` (from useAction) that it runs.
import Button from './Button';
import Notice from './Notice';

export default function SubmitButton({ action, ...buttonProps }) {
  return (
    <>
      <Notice message={action.errorMessage} />
      <Button size="large" isBusy={action.isBusy} {...buttonProps} />
    </>
  );
}
