import { createPositiveAmountTextSchema } from '../../functions/domain/memberships/formSchemas';
import { formatMoneyInput } from '../../functions/domain/money';
import { useFormat } from './useFormat';
import { useOperationForm } from './useOperationForm';
import { useOwnerGym } from './useOwnerGym';

/** useOperationForm() for an operation whose `amountMinor` is typed in the gym's currency. */
export function useAmountForm(operationName, { amountMinor, ...defaultValues }) {
  const { currency } = useOwnerGym();
  const { language } = useFormat();
  return useOperationForm(
    operationName,
    { ...defaultValues, amountMinor: formatMoneyInput(amountMinor, currency, language) },
    { amountMinor: createPositiveAmountTextSchema(currency, language) },
  );
}
