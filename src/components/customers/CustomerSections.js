// A record's History, Visits and Details as one scrolling list, below `children`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, PagedList, SegmentedControl } from '..';
import { useLiveList } from '../../hooks/useLiveQuery';
import { getCustomerEventsQuery } from '../../services/backend/customers';
import VisitCalendar from '../desk/VisitCalendar';
import CustomerDetails from './CustomerDetails';
import CustomerEventRow from './CustomerEventRow';

const NO_ROWS = { status: 'empty', data: [] };

export default function CustomerSections({ customer, sections, onEdit, onAddNote, children }) {
  const { t } = useTranslation();
  const [hidesCheckIns, setHidesCheckIns] = useState(false);
  const events = useLiveList(getCustomerEventsQuery(customer, { hidesCheckIns }));
  const [section, setSection] = useState('history');
  const options = sections.map((value) => ({ value, label: t(`customers.record.${value}`) }));

  const header = (
    <>
      {children}
      <SegmentedControl
        label={t('customers.record.sections')}
        options={options}
        value={section}
        onChange={setSection}
      />
      {section === 'history' && (
        <ChipRow isWrapping>
          <Chip icon="add" label={t('customers.note.add')} onPress={onAddNote} />
          {customer.visitCount > 0 && (
            <Chip
              icon="eye-off-outline"
              label={t('customers.history.hideCheckIns')}
              isSelected={hidesCheckIns}
              onPress={() => setHidesCheckIns(!hidesCheckIns)}
            />
          )}
        </ChipRow>
      )}
      {section === 'visits' && <VisitCalendar customer={customer} />}
      {section === 'details' && <CustomerDetails customer={customer} onEdit={onEdit} />}
    </>
  );

  return (
    <PagedList
      isGrouped
      query={section === 'history' ? events : NO_ROWS}
      header={header}
      renderItem={({ item }) => <CustomerEventRow event={item} />}
    />
  );
}
