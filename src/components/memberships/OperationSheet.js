// The frame of every desk operation: its fields, its effect in words, and the button that confirms it.
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Sheet, Skeleton } from '..';
import { previewRule } from '../../../functions/domain/memberships/preview';
import { RADII } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCustomerAccount } from '../../hooks/useCustomerAccount';
import { useHeldValue } from '../../hooks/useHeldValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import ChangePreview from './ChangePreview';

/** `operation` comes from useOperationForm(). `getSuccessMessage` and `onDone` receive the endpoint's result. */
export default function OperationSheet({
  operation,
  customerId,
  submitLabel,
  getSuccessMessage,
  hasReceipt = false,
  isDestructive = false,
  onDone,
  onClose,
  children,
  ...sheetProps
}) {
  const { endpointName, rule, form, values, input } = operation;
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const now = useNow();
  const isOnline = useIsOnline();
  const showSuccess = useShowSuccess();
  const action = useAction(endpointName);
  const accountQuery = useCustomerAccount(customerId);
  const [account, holdAccountDuring] = useHeldValue(accountQuery.data);
  const preview = account && input && previewRule(rule, account, input, { gym, now });

  async function submitOperation(fields) {
    const { ok, data } = await holdAccountDuring(action.run({ gymId: gym.id, customerId, ...fields }));
    if (!ok) return;
    onClose();
    showSuccess(getSuccessMessage(data), hasReceipt ? data.transactionId : null);
    onDone?.(data);
  }

  const footer = (
    <>
      {isOnline && (
        <QueryState isInline query={accountQuery} skeleton={<Skeleton height={44} radius={RADII.md} />}>
          <ChangePreview preview={preview} />
        </QueryState>
      )}
      {!preview?.error && <Notice message={isOnline ? action.errorMessage : t('errors.offline')} />}
      <Button
        label={submitLabel}
        size="large"
        variant={isDestructive ? 'danger' : 'filled'}
        isBusy={action.isBusy}
        isDisabled={!isOnline || !account || Boolean(preview?.error)}
        onPress={form.handleSubmit(submitOperation)}
      />
    </>
  );

  return (
    <Sheet footer={footer} isDirty={Boolean(values.note)} onClose={onClose} {...sheetProps}>
      {children}
    </Sheet>
  );
}
