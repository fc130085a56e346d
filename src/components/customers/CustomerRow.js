// A customer in a list: avatar, name, summary, and their standing unless `trailing` or `control` is given.
import { useCustomerText } from '../../hooks/useCustomerText';
import { ListRow } from '..';
import CustomerAvatar from './CustomerAvatar';
import StandingBadge from './StandingBadge';

export default function CustomerRow({ customer, sort, ...rowProps }) {
  const { formatSummary } = useCustomerText();

  return (
    <ListRow
      title={customer.name}
      hint={formatSummary(customer, sort)}
      isUserText
      maxLines={2}
      hasChevron={false}
      leading={<CustomerAvatar customer={customer} />}
      badge={!rowProps.trailing && !rowProps.control && <StandingBadge customer={customer} />}
      {...rowProps}
    />
  );
}
