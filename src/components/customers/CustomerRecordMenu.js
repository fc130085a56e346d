// The button and menu that check in, merge, archive, restore or erase a customer.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '..';
import { useCustomerArchive } from '../../hooks/useCustomerArchive';
import { useRecordCheckIn } from '../../hooks/useRecordCheckIn';
import EraseSheet from './EraseSheet';
import MergePickerSheet from './MergePickerSheet';
import MergePreviewSheet from './MergePreviewSheet';

export default function CustomerRecordMenu({ customer, onMerged, onErased }) {
  const { t } = useTranslation();
  const { archiveCustomer, restoreCustomer } = useCustomerArchive(customer);
  const checkInCustomer = useRecordCheckIn(customer);
  const [openSheet, setOpenSheet] = useState(null);
  const [duplicate, setDuplicate] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function previewMerge(otherCustomer) {
    setDuplicate(otherCustomer);
    setOpenSheet('mergePreview');
  }

  const actions = [
    {
      icon: 'log-in-outline',
      tone: 'success',
      label: t('customers.record.checkIn'),
      onPress: checkInCustomer,
    },
    {
      icon: 'git-merge-outline',
      label: t('customers.merge.action'),
      hint: t('customers.merge.hint'),
      onPress: () => setOpenSheet('mergePicker'),
    },
    customer.archivedAt
      ? { icon: 'arrow-undo-outline', label: t('customers.archive.restore'), onPress: restoreCustomer }
      : {
          icon: 'archive-outline',
          label: t('customers.archive.action'),
          hint: t('customers.archive.hint'),
          onPress: archiveCustomer,
        },
    {
      icon: 'trash-outline',
      label: t('customers.erase.action'),
      hint: t('customers.erase.hint'),
      isDestructive: true,
      onPress: () => setOpenSheet('erase'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('customers.record.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <ActionSheet title={customer.name} actions={actions} onClose={closeSheet} />}
      {openSheet === 'mergePicker' && (
        <MergePickerSheet customer={customer} onSelect={previewMerge} onClose={closeSheet} />
      )}
      {openSheet === 'mergePreview' && (
        <MergePreviewSheet customers={[customer, duplicate]} onMerged={onMerged} onClose={closeSheet} />
      )}
      {openSheet === 'erase' && <EraseSheet customer={customer} onErased={onErased} onClose={closeSheet} />}
    </>
  );
}
