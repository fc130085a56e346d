// One toggle of the profile's `notifications`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANNEL_ICONS } from '../../constants/reminders';
import { showErrorToast, SwitchRow } from '..';
import { useAction } from '../../hooks/useAction';
import { updateProfile } from '../../services/backend/accounts';
import { useSession } from '../../stores/session';

const ICONS = {
  messages: 'chatbubbles-outline',
  reminders: 'alarm-outline',
  sales: 'card-outline',
  ...CHANNEL_ICONS,
};

/** A channel that is not `isReady` shows as off, and can be turned on only if it has `onSetUp`. */
export default function NotificationSwitch({ name, hint, isReady = true, onSetUp }) {
  const { t } = useTranslation();
  const userId = useSession((state) => state.userId);
  const savedValue = useSession((state) => state.profile?.notifications[name]);
  const [pendingValue, setPendingValue] = useState(null);
  const { run } = useAction(updateProfile);
  if (pendingValue === savedValue) setPendingValue(null);

  async function saveValue(value) {
    if (!isReady) onSetUp();
    setPendingValue(value);
    const { error } = await run({ userId, changes: { [`notifications.${name}`]: value } });
    if (!error) return;
    setPendingValue(null);
    showErrorToast(error);
  }

  return (
    <SwitchRow
      icon={ICONS[name]}
      label={t(`messaging.settings.toggles.${name}.label`)}
      hint={hint ?? t(`messaging.settings.toggles.${name}.hint`)}
      value={isReady && (pendingValue ?? savedValue)}
      isDisabled={!isReady && !onSetUp}
      onChange={saveValue}
    />
  );
}
