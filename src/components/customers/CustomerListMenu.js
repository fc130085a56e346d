// The button and menu for actions on many customers. Export starts from the current `filter` or `tag`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '..';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import ClosureSheet from '../memberships/ClosureSheet';

export default function CustomerListMenu({ filter, tag, onTagSeveral }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    { icon: 'pricetags-outline', label: t('customers.menu.tagSeveral'), onPress: onTagSeveral },
    {
      icon: 'cloud-upload-outline',
      label: t('customers.menu.import'),
      hint: t('customers.menu.importHint'),
      onPress: () => openScreen('ImportCustomers'),
    },
    {
      icon: 'download-outline',
      label: t('customers.menu.export'),
      onPress: () => openScreen('Export', tag ? { tag } : { filter }),
    },
    { icon: 'calendar-outline', label: t('customers.menu.closure'), onPress: () => setOpenSheet('closure') },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('customers.menu.title')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={t('customers.menu.title')} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'closure' && <ClosureSheet onClose={closeSheet} />}
    </>
  );
}
