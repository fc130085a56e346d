// Offers to create a customer record for someone who has only written to the gym.
import { useTranslation } from 'react-i18next';
import { Row, showToast, Text, TextLink } from '..';
import { useAction } from '../../hooks/useAction';
import { translateError } from '../../i18n/translateError';

export default function AddCustomerRow({ thread }) {
  const { t } = useTranslation();
  const { run, isBusy } = useAction('addThreadCustomer');

  async function addCustomer() {
    const { error } = await run({ gymId: thread.gymId, memberId: thread.memberId });
    if (error) showToast(translateError(t, error), { tone: 'danger' });
    else showToast(t('messaging.thread.customerAdded', { name: thread.memberName }));
  }

  return (
    <Row justify="space-between">
      <Text variant="caption" tone="secondary">
        {t('messaging.thread.notCustomer')}
      </Text>
      <TextLink
        icon="person-add-outline"
        label={t('messaging.thread.addCustomer')}
        isDisabled={isBusy}
        onPress={addCustomer}
      />
    </Row>
  );
}
