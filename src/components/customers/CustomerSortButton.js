// The button and sheet that choose the customer list's order.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SelectSheet } from '..';
import { CUSTOMER_SORTS } from '../../../functions/domain/customers/listOptions';

export default function CustomerSortButton({ sort, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.keys(CUSTOMER_SORTS).map((value) => ({
    value,
    label: t(`customers.sort.${value}`),
    hint: t(`customers.sortHints.${value}`),
  }));

  return (
    <>
      <IconButton
        icon="swap-vertical"
        tone={sort === 'name' ? 'default' : 'accent'}
        label={t('customers.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={t('customers.sort.title')}
        options={options}
        value={sort}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
