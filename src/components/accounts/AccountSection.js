// Profile's rows for the account itself: its details, its data and its deletion.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, showErrorToast } from '..';
import { useAction } from '../../hooks/useAction';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { saveTextFile } from '../../services/device/files';
import { formatEmail } from '../../utils/formatEmail';
import AccountSheet from './AccountSheet';

async function saveMyData(backend) {
  const data = await backend.callEndpoint('exportMyData');
  await saveTextFile('gymnook-data.json', JSON.stringify(data, null, 2), 'json');
}

export default function AccountSection({ profile }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const { phoneCountries } = useCapabilities();
  const openScreen = useOpenScreen();
  const download = useAction(saveMyData);
  const [editedDetail, setEditedDetail] = useState(null);

  async function downloadData() {
    const { ok, error } = await download.run();
    if (!ok) showErrorToast(error);
  }

  return (
    <>
      <SectionHeader title={t('accounts.profile.account')} />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('accounts.fields.displayName')}
          hint={profile.displayName}
          onPress={() => setEditedDetail('displayName')}
        />
        <ListRow
          icon="mail-outline"
          title={t('accounts.fields.email')}
          hint={profile.email ? formatEmail(profile.email) : t('accounts.profile.notSet')}
          onPress={profile.email ? undefined : () => setEditedDetail('email')}
        />
        {phoneCountries.length > 0 && (
          <ListRow
            icon="call-outline"
            title={t('accounts.fields.phone')}
            hint={profile.phone ? formatPhone(profile.phone) : t('accounts.profile.notSet')}
            onPress={() => setEditedDetail('phone')}
          />
        )}
        {profile.email && (
          <ListRow
            icon="key-outline"
            title={t('accounts.profile.changePassword')}
            onPress={() => setEditedDetail('password')}
          />
        )}
        <ListRow
          icon="download-outline"
          title={t('accounts.profile.downloadData')}
          isDisabled={download.isBusy}
          onPress={downloadData}
        />
        {profile.gymId && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('accounts.transfer.title')}
            onPress={() => openScreen('TransferGym')}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('accounts.deletion.title')}
          onPress={() => openScreen('DeleteAccount')}
        />
      </RowGroup>
      {editedDetail && (
        <AccountSheet detail={editedDetail} profile={profile} onClose={() => setEditedDetail(null)} />
      )}
    </>
  );
}
