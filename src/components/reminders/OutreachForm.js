import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { askConfirmation, Column, FormField, Screen, SectionHeader, SubmitButton } from '..';
import { MAX_RECIPIENT_COUNT } from '../../../functions/domain/reminders/outreach';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWide } from '../../hooks/useIsWide';
import { useOutreachForm } from '../../hooks/useOutreachForm';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { playSuccessHaptic } from '../../services/device/haptics';
import AudienceCard from './AudienceCard';
import AudienceFields from './AudienceFields';
import ChannelField from './ChannelField';
import MessagePreviewCard from './MessagePreviewCard';
import ScheduleFields from './ScheduleFields';
import TemplateField from './TemplateField';

export default function OutreachForm({ initial }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gym = useOwnerGym();
  const isWide = useIsWide();
  const createAction = useAction('createOutreach');
  const { form, values, preview, hasOwnText, selectAudienceType } = useOutreachForm(initial);
  const [createdId, setCreatedId] = useState(null);

  useDiscardGuard(hasOwnText && !createdId);
  useEffect(() => {
    if (createdId) navigation.replace('Outreach', { outreachId: createdId });
  }, [createdId, navigation]);

  const { isLater } = values.schedule;
  const sample = preview.data?.sample;
  const counts = preview.isCurrent ? preview.data : null;
  const isRefused =
    counts?.recipientCount > MAX_RECIPIENT_COUNT || (!isLater && counts?.reachableCount === 0);
  const sendLabel = counts?.reachableCount
    ? t('reminders.editor.sendTo', { count: counts.reachableCount })
    : t('reminders.editor.send');

  function confirmSend() {
    return askConfirmation({
      title: t('reminders.editor.confirmTitle'),
      message: t('reminders.editor.confirmMessage'),
      confirmLabel: t('reminders.editor.send'),
    });
  }

  async function submitOutreach(outreach) {
    if (!isLater && !(await confirmSend())) return;
    const { ok, data } = await createAction.run({ gymId: gym.id, ...outreach });
    if (!ok) return;
    playSuccessHaptic();
    setCreatedId(data.outreachId);
  }

  return (
    <Screen
      title={t('reminders.editor.title')}
      width={isWide ? 'wide' : 'regular'}
      footer={
        <Column gap="sm" style={isWide && styles.wideFooter}>
          <SubmitButton
            action={createAction}
            icon={isLater ? 'time-outline' : 'paper-plane-outline'}
            label={isLater ? t('reminders.editor.schedule') : sendLabel}
            isDisabled={isRefused}
            onPress={form.handleSubmit(submitOutreach)}
          />
        </Column>
      }
    >
      <Column style={isWide && styles.columns}>
        <Column isFlexible={isWide}>
          <SectionHeader title={t('reminders.audience.title')} />
          <AudienceFields
            control={form.control}
            type={values.audience.type}
            onSelectType={selectAudienceType}
          />
          <FormField control={form.control} name="channel" as={ChannelField} />
          <AudienceCard preview={preview} />
        </Column>
        <Column isFlexible={isWide}>
          <SectionHeader title={t('reminders.template.label')} />
          <FormField control={form.control} name="template" as={TemplateField} isLabelHidden />
          {sample && (
            <MessagePreviewCard
              label={t('reminders.preview.recipient', { name: sample.values.name })}
              channel={values.channel}
              template={values.template}
              {...sample}
            />
          )}
          <SectionHeader title={t('reminders.schedule.title')} />
          <ScheduleFields
            control={form.control}
            values={values}
            isDayFull={counts?.remainingOutreachCount === 0}
          />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xl },
  wideFooter: { width: '50%', alignSelf: 'flex-end', paddingStart: SPACING.md },
});
