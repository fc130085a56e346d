// A customer row that acts as a check box.
import { Icon } from '..';
import CustomerRow from './CustomerRow';

export default function SelectableCustomerRow({ isChecked, ...rowProps }) {
  const checkMark = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isChecked ? 'accent' : 'faint'}
    />
  );
  return <CustomerRow role="checkbox" isChecked={isChecked} trailing={checkMark} {...rowProps} />;
}
