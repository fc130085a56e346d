// Links the signed-in account to a gym's customer record, with the claim code that the gym gave out.
import { useTranslation } from 'react-i18next';
import { claimFormSchema, formatClaimCode, parseClaimCode } from '../../../functions/domain/desk/claimCode';
import { askConfirmation, Button, FormField, Notice, Screen, showToast, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useZodForm } from '../../hooks/useZodForm';

function formatLinkedCode(text = '') {
  const code = parseClaimCode(text);
  return code ? formatClaimCode(code) : text;
}

export default function ClaimScreen({ route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const form = useZodForm(claimFormSchema, { values: { code: formatLinkedCode(route.params?.code) } });
  const preview = useAction('previewClaimCode');
  const redemption = useAction('redeemClaimCode');

  async function linkAccount({ code }) {
    redemption.reset();
    const previewResult = await preview.run({ code });
    if (!previewResult.ok) return;
    const { gymName, customerName } = previewResult.data;
    const isConfirmed = await askConfirmation({
      title: t('passes.claim.confirmTitle', { name: customerName }),
      message: t('passes.claim.confirmMessage', { gym: gymName }),
      confirmLabel: t('passes.claim.confirm'),
    });
    if (!isConfirmed || !(await redemption.run({ code })).ok) return;
    showToast(t('passes.claim.success', { gym: gymName }));
    openScreen('Memberships');
  }

  const submitForm = form.handleSubmit(linkAccount);
  return (
    <Screen
      title={t('passes.claim.title')}
      width="narrow"
      footer={
        <Button
          label={t('common.continue')}
          size="large"
          isBusy={preview.isBusy || redemption.isBusy}
          onPress={submitForm}
        />
      }
    >
      <Text variant="headline">{t('passes.claim.question')}</Text>
      <Text tone="secondary">{t('passes.claim.instructions')}</Text>
      <FormField
        control={form.control}
        name="code"
        label={t('desk.claim.title')}
        hint={t('passes.claim.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Notice message={preview.errorMessage || redemption.errorMessage} />
    </Screen>
  );
}
