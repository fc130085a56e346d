import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, SwitchRow } from '..';
import { CHANNEL_ICONS } from '../../constants/reminders';
import { useAction } from '../../hooks/useAction';
import { useReminderText } from '../../hooks/useReminderText';

export default function RuleRow({ rule, onPress }) {
  const { t } = useTranslation();
  const { formatRuleTiming } = useReminderText();
  const updateAction = useAction('updateReminderRule');
  // The switch shows the requested value until the listener delivers a newer `rule`.
  const [request, setRequest] = useState(null);
  const isEnabled = request?.rule === rule ? request.enabled : rule.enabled;

  async function setEnabled(enabled) {
    setRequest({ rule, enabled });
    const { ok, error } = await updateAction.run({
      gymId: rule.gymId,
      ruleId: rule.id,
      changes: { enabled },
    });
    if (ok) return;
    setRequest(null);
    showErrorToast(error);
  }

  return (
    <SwitchRow
      icon={CHANNEL_ICONS[rule.channel]}
      tone={isEnabled ? 'accent' : 'neutral'}
      label={formatRuleTiming(rule)}
      hint={t(`reminders.channels.${rule.channel}`)}
      value={isEnabled}
      onChange={setEnabled}
      onPress={onPress}
    />
  );
}
