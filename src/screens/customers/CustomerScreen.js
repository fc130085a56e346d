// One customer's record as a page of its own.
import CustomerRecordPane from '../../components/customers/CustomerRecordPane';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export default function CustomerScreen({ navigation, route }) {
  const openScreen = useOpenScreen();
  const { customerId } = route.params;

  return (
    <CustomerRecordPane
      key={customerId}
      customerId={customerId}
      onReplace={(keptId) => navigation.setParams({ customerId: keptId })}
      onLeave={() => openScreen('Customers')}
    />
  );
}
