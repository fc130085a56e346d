// Check-in by name, the latest attempt's outcome, and the sheets that resolve a refusal. `desk` is useDesk().
import { useTranslation } from 'react-i18next';
import { Column, Row, SearchField } from '..';
import CheckInOutcome from './CheckInOutcome';
import CheckInSearchResults from './CheckInSearchResults';
import RemedySheet from './RemedySheet';

export default function CheckInDesk({ desk, searchAccessory }) {
  const { t } = useTranslation();
  const { searchText, setSearchText, isSearching, attempt, remedy, setRemedy, checkIn } = desk;
  const checkInCustomer = (customerId) => checkIn({ customerId });

  return (
    <>
      <Row>
        <Column isFlexible>
          <SearchField label={t('desk.search.label')} value={searchText} onChange={setSearchText} />
        </Column>
        {searchAccessory}
      </Row>
      {isSearching && (
        <CheckInSearchResults
          text={searchText}
          onSelect={(customer) => checkInCustomer(customer.id)}
          onAddCustomer={() => setRemedy({ name: 'sell', customer: null, searchText })}
        />
      )}
      {!isSearching && attempt && (
        <CheckInOutcome
          key={attempt.input.requestId}
          attempt={attempt}
          onRemedy={setRemedy}
          onRetry={desk.retry}
          onDismiss={desk.dismiss}
        />
      )}
      {remedy && <RemedySheet {...remedy} onResolved={checkInCustomer} onClose={() => setRemedy(null)} />}
    </>
  );
}
