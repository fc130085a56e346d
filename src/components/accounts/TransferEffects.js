// What a gym transfer does, told to both sides.
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '..';

export default function TransferEffects({ children }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {children}
      <ListRow
        icon="people-outline"
        title={t('accounts.transfer.accessTitle')}
        hint={t('accounts.transfer.accessHint')}
      />
      <ListRow
        icon="card-outline"
        title={t('accounts.transfer.payoutsTitle')}
        hint={t('accounts.transfer.payoutsHint')}
      />
    </RowGroup>
  );
}
