// Offers to create a customer record for someone who has only written to the gym.
import { useTranslation } from 'react-i18next';
import { Row, showErrorToast, showToast, Text, TextLink } from '..';
import { useAction } from '../../hooks/useAction';

export default function AddCustomerRow({ thread }) {
  const { t } = useTranslation();
  const { run, isBusy } = useAction('addThreadCustomer');

  async function addCustomer() {
    const { error } = await run({ gymId: thread.gymId, memberId: thread.memberId });
    if (error) showErrorToast(error);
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
