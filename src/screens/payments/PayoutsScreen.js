// Explains the gym's payout status and opens the provider's onboarding.
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { openHostedPage } from '../../services/device/hostedPage';

const STATUS_STYLES = {
  none: { icon: 'card-outline', tone: 'accent' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  active: { icon: 'checkmark-circle-outline', tone: 'success' },
  restricted: { icon: 'alert-circle-outline', tone: 'danger' },
};

const STEP_ICONS = { verify: 'business-outline', plans: 'pricetags-outline', sell: 'qr-code-outline' };

export default function PayoutsScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const capabilities = useCapabilities();
  const { id: gymId, payoutStatus } = useOwnerGym();
  const onboarding = useAction('startPayoutOnboarding');
  const isActive = payoutStatus === 'active';

  async function openOnboarding() {
    const returnUrl = createURL('payouts');
    const { ok, data } = await onboarding.run({ gymId, returnUrl });
    if (ok) await openHostedPage(data.url, returnUrl);
  }

  if (capabilities.isKnown && !capabilities.payments) {
    return (
      <Screen title={t('payments.payouts.title')}>
        <EmptyState icon="card-outline" title={t('errors.payments_unavailable')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Notice message={onboarding.errorMessage} />
      {isActive && (
        <Button
          size="large"
          label={t('payments.payouts.steps.plans.title')}
          onPress={() => openScreen('Plans')}
        />
      )}
      <Button
        size={isActive ? 'medium' : 'large'}
        variant={isActive ? 'grey' : 'filled'}
        label={t(`payments.payouts.statuses.${payoutStatus}.action`)}
        isBusy={onboarding.isBusy}
        onPress={openOnboarding}
      />
    </>
  );

  return (
    <Screen title={t('payments.payouts.title')} width="narrow" footer={footer}>
      <Card>
        <Column align="center" gap="sm">
          <IconTile {...STATUS_STYLES[payoutStatus]} size={64} />
          <Text variant="title" align="center" isHeading>
            {t(`payments.payouts.statuses.${payoutStatus}.title`)}
          </Text>
          <Text tone="secondary" align="center">
            {t(`payments.payouts.statuses.${payoutStatus}.message`)}
          </Text>
        </Column>
      </Card>
      <SectionHeader title={t('payments.payouts.stepsTitle')} />
      <RowGroup>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`payments.payouts.steps.${step}.title`)}
            hint={t(`payments.payouts.steps.${step}.hint`)}
            maxLines={4}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
