// One customer's record as a page of its own.
import CustomerRecordPane from '../../components/customers/CustomerRecordPane';
import { useGoBack } from '../../hooks/useGoBack';

export default function CustomerScreen({ navigation, route }) {
  const goBack = useGoBack();
  const { customerId } = route.params;

  return (
    <CustomerRecordPane
      key={customerId}
      customerId={customerId}
      onReplace={(keptId) => navigation.setParams({ customerId: keptId })}
      onLeave={goBack}
    />
  );
}
