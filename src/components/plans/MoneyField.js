// A TextField for an amount of `currency`. Its value is the typed text: parse it with createMoneyTextSchema().
import { getCurrencySymbol } from '../../../functions/domain/money';
import { TextField } from '..';

export default function MoneyField({ currency, ...fieldProps }) {
  return (
    <TextField
      prefix={getCurrencySymbol(currency)}
      inputMode="decimal"
      autoCorrect={false}
      maxLength={24}
      {...fieldProps}
    />
  );
}
