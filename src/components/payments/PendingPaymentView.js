// A payment without an outcome: waiting for the provider's answer, or left open and ready to continue.
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export default function PendingPaymentView({ checkout, isSubmitted }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const openScreen = useOpenScreen();
  const { payment, resume, cancel } = checkout;
  const { planName, amountMinor, currency } = payment.data;
  const values = { planName, total: formatMoney(amountMinor, currency) };

  if (isSubmitted) {
    return (
      <Screen title={t('payments.checkout.title')} width="narrow">
        <EmptyState
          icon="hourglass-outline"
          title={t('payments.confirming.title')}
          message={t('payments.confirming.message', values)}
          action={{
            label: t('payments.confirming.action'),
            variant: 'grey',
            onPress: () => openScreen('Memberships'),
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Notice message={resume.errorMessage ?? cancel.errorMessage} />
      <Button
        size="large"
        label={t('payments.unfinished.resume')}
        isBusy={resume.isBusy}
        isDisabled={cancel.isBusy}
        onPress={resume.run}
      />
      <Button
        variant="grey"
        label={t('payments.unfinished.cancel')}
        isBusy={cancel.isBusy}
        isDisabled={resume.isBusy}
        onPress={cancel.run}
      />
    </>
  );
  return (
    <Screen title={t('payments.checkout.title')} width="narrow" footer={footer}>
      <EmptyState
        icon="card-outline"
        title={t('payments.unfinished.title')}
        message={t('payments.unfinished.message', values)}
      />
    </Screen>
  );
}
