// Gives every customer back the days on which the gym was closed.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { askConfirmation, Notice, Sheet, SubmitButton, Text } from '..';
import { countRangeDays } from '../../../functions/domain/memberships/schedule';
import { closureSchema } from '../../../functions/domain/memberships/schemas';
import { useAction } from '../../hooks/useAction';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import { useZodForm } from '../../hooks/useZodForm';
import { extendForClosure } from '../../services/backend/memberships';
import DateRangeFields from './DateRangeFields';

export default function ClosureSheet({ onClose }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const { today, formatRange } = useMembershipText();
  const showSuccess = useShowSuccess();
  const { control, handleSubmit } = useZodForm(closureSchema, {
    defaultValues: { startDate: today, endDate: today },
  });
  const dayCount = countRangeDays(useWatch({ control }));
  const [progress, setProgress] = useState({ checkedCount: 0 });
  const action = useAction((backend, input) => extendForClosure(backend, input, setProgress));

  async function extendEveryone(closure) {
    const isConfirmed = await askConfirmation({
      title: t('memberships.closure.confirmTitle', { count: dayCount }),
      message: t('memberships.closure.confirmMessage', { range: formatRange(closure) }),
      confirmLabel: t('memberships.closure.confirm'),
    });
    if (!isConfirmed) return;
    const { ok, data } = await action.run({ gymId: gym.id, ...closure });
    if (!ok) return;
    const count = data.extendedCount;
    onClose();
    showSuccess(count > 0 ? t('memberships.closure.success', { count }) : t('memberships.closure.noChange'));
  }

  const message = action.isBusy
    ? t('memberships.closure.progress', { count: progress.checkedCount })
    : t('memberships.closure.preview', { count: dayCount });
  const footer = (
    <>
      {dayCount > 0 && <Notice tone="info" message={message} />}
      <SubmitButton
        action={action}
        label={t('memberships.closure.submit')}
        onPress={handleSubmit(extendEveryone)}
      />
    </>
  );

  return (
    <Sheet title={t('memberships.closure.title')} footer={footer} onClose={onClose}>
      <Text tone="secondary">{t('memberships.closure.message')}</Text>
      <DateRangeFields
        control={control}
        startLabel={t('memberships.closure.firstDay')}
        endLabel={t('memberships.closure.lastDay')}
      />
    </Sheet>
  );
}
