// Edits `rule`, or creates a rule for `plan`.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { askConfirmation, Button, FormField, Notice, SegmentedControl, Sheet } from '..';
import { addDays } from '../../../functions/domain/calendar';
import { ruleFormSchema } from '../../../functions/domain/reminders/formSchemas';
import { getSignedOffset, MAX_OFFSET_DAYS, TRIGGERS } from '../../../functions/domain/reminders/rules';
import { getTemplateValues } from '../../../functions/domain/reminders/template';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useReminderText } from '../../hooks/useReminderText';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import { useZodForm } from '../../hooks/useZodForm';
import { useSession } from '../../stores/session';
import ChannelField from './ChannelField';
import MessagePreviewCard from './MessagePreviewCard';
import TemplateField from './TemplateField';

const NEW_RULE = { trigger: 'before_end', offsetDays: '3', channel: 'email', enabled: true };
const TEMPLATE_NAMES = { before_end: 'endsSoon', after_end: 'ended' };

export default function RuleSheet({ plan, rule, onClose }) {
  const { t, i18n } = useTranslation();
  const { formatRuleTiming } = useReminderText();
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const ownerName = useSession((state) => state.profile?.displayName);
  const showSuccess = useShowSuccess();
  const saveAction = useAction(rule ? 'updateReminderRule' : 'createReminderRules');
  const deleteAction = useAction('deleteReminderRule');

  const getSuggestedTemplate = (trigger) => t(`reminders.ruleTemplates.${TEMPLATE_NAMES[trigger]}`);
  const form = useZodForm(ruleFormSchema, {
    mode: 'onTouched',
    defaultValues: rule
      ? { ...rule, offsetDays: String(rule.offsetDays) }
      : { ...NEW_RULE, template: getSuggestedTemplate(NEW_RULE.trigger) },
  });
  const { trigger, offsetDays: offsetText, channel, template } = useWatch({ control: form.control });
  const offset = ruleFormSchema.shape.offsetDays.safeParse(offsetText);
  const timing = { trigger, offsetDays: offset.data ?? 0 };
  const sampleCustomer = {
    name: ownerName,
    lastPlanName: plan.name,
    lastCoveredDate: addDays(today, -getSignedOffset(timing)),
  };

  function selectTrigger(nextTrigger) {
    if (template === getSuggestedTemplate(trigger))
      form.setValue('template', getSuggestedTemplate(nextTrigger));
    form.setValue('trigger', nextTrigger, { shouldDirty: true });
  }

  async function runAndClose(action, input, successMessage) {
    const { ok } = await action.run({ gymId: gym.id, ...input });
    if (!ok) return;
    showSuccess(successMessage);
    onClose();
  }

  function saveRule(fields) {
    const input = rule ? { ruleId: rule.id, changes: fields } : { planId: plan.id, rules: [fields] };
    return runAndClose(saveAction, input, t('reminders.ruleEditor.saved'));
  }

  async function deleteRule() {
    const isConfirmed = await askConfirmation({
      title: t('reminders.ruleEditor.deleteTitle'),
      message: t('reminders.ruleEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runAndClose(deleteAction, { ruleId: rule.id }, t('reminders.ruleEditor.deleted'));
  }

  return (
    <Sheet
      title={rule ? t('reminders.ruleEditor.editTitle') : t('reminders.ruleEditor.newTitle')}
      subtitle={plan.name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      action={rule && { label: t('common.delete'), tone: 'danger', onPress: deleteRule }}
      footer={
        <>
          <Notice message={saveAction.errorMessage ?? deleteAction.errorMessage} />
          <Button
            size="large"
            label={t('common.save')}
            isBusy={saveAction.isBusy || deleteAction.isBusy}
            onPress={form.handleSubmit(saveRule)}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('reminders.ruleEditor.triggerLabel')}
        options={TRIGGERS.map((value) => ({ value, label: t(`reminders.ruleEditor.triggers.${value}`) }))}
        value={trigger}
        onChange={selectTrigger}
      />
      <FormField
        control={form.control}
        name="offsetDays"
        label={t('reminders.ruleEditor.daysLabel', { max: MAX_OFFSET_DAYS })}
        hint={offset.data === 0 ? formatRuleTiming(timing) : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField control={form.control} name="channel" as={ChannelField} />
      <FormField control={form.control} name="template" as={TemplateField} />
      <MessagePreviewCard
        label={t('reminders.preview.own')}
        channel={channel}
        template={template}
        values={getTemplateValues(sampleCustomer, i18n.language)}
      />
    </Sheet>
  );
}
