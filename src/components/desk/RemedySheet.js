// The sheet behind an outcome's main button. `onResolved(customerId)` fires once the refusal's cause is gone.
import PaymentSheet from '../memberships/PaymentSheet';
import ResumeSheet from '../memberships/ResumeSheet';
import SaleSheet from '../memberships/SaleSheet';
import StartTodaySheet from './StartTodaySheet';

export default function RemedySheet({ name, customer, term, searchText, onResolved, onClose }) {
  const handleDone = () => onResolved(customer.id);

  if (name === 'takePayment') return <PaymentSheet customer={customer} onClose={onClose} />;
  if (name === 'resume') {
    return (
      <ResumeSheet
        customer={customer}
        membershipId={term.membershipId}
        onDone={handleDone}
        onClose={onClose}
      />
    );
  }
  if (name === 'startToday') {
    return <StartTodaySheet customer={customer} term={term} onDone={handleDone} onClose={onClose} />;
  }
  return (
    <SaleSheet
      customer={customer}
      searchText={searchText}
      onSold={({ customerId }) => onResolved(customerId)}
      onClose={onClose}
    />
  );
}
