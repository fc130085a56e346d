import TransactionDetail from '../../components/books/TransactionDetail';

export default function TransactionDetailScreen({ route }) {
  return <TransactionDetail transactionId={route.params.transactionId} />;
}
