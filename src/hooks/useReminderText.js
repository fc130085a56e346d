import { useTranslation } from 'react-i18next';
import { getSignedOffset } from '../../functions/domain/reminders/rules';

/** Returns the wording of a rule's timing and of an audience in the current language. */
export function useReminderText() {
  const { t } = useTranslation();

  function formatRuleTiming(rule) {
    const offset = getSignedOffset(rule);
    if (offset === 0) return t('reminders.timing.lastDay');
    return t(`reminders.timing.${rule.trigger}`, { count: Math.abs(offset) });
  }

  function formatAudience({ type, days }) {
    return t(`reminders.audience.summary.${type}`, { count: days ?? undefined });
  }

  return { formatRuleTiming, formatAudience };
}
