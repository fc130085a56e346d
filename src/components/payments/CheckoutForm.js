// The order: plan, start date, total and the Pay button.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Checkbox, Column, DateField, DetailRow, Divider, Notice, Row, Screen, Text } from '..';
import { endDateFor } from '../../../functions/domain/terms';
import { RADII } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlanText } from '../../hooks/usePlanText';
import GymPhoto from '../photos/GymPhoto';

function selectStartDate({ minStartDate, maxStartDate }, preferredDate) {
  return minStartDate <= preferredDate && preferredDate <= maxStartDate ? preferredDate : minStartDate;
}

export default function CheckoutForm({ offer, choices, failedPayment, action, onChange, onSubmit }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { formatTerm } = usePlanText();
  const isOnline = useIsOnline();
  const { gym, plan, totalMinor, joiningFeeMinor } = offer;
  const { currency } = gym;
  const startDate = selectStartDate(offer, choices.startDate ?? failedPayment?.sale.startDate);
  const endDate = endDateFor(startDate, plan);
  const total = formatMoney(totalMinor, currency);
  const failureMessage =
    failedPayment && !action.isBusy && t(`payments.failures.${failedPayment.failureReason}`);
  const order = { ...choices, startDate, expected: { totalMinor, currency, endDate } };

  const footer = (
    <>
      <Notice
        tone={isOnline ? 'danger' : 'neutral'}
        message={isOnline ? (action.errorMessage ?? failureMessage) : t('errors.offline')}
      />
      <Button
        size="large"
        icon={totalMinor > 0 ? 'lock-closed' : undefined}
        label={totalMinor > 0 ? t('payments.checkout.pay', { total }) : t('payments.checkout.getFreePass')}
        isBusy={action.isBusy}
        isDisabled={!isOnline}
        onPress={() => onSubmit(order)}
      />
    </>
  );

  return (
    <Screen title={t('payments.checkout.title')} width="narrow" footer={footer}>
      <Card>
        <Row gap="md">
          <GymPhoto photo={gym.photos[0]} size="card" style={styles.photo} />
          <Column gap={2} isFlexible>
            <Text variant="heading" isUserText>
              {plan.name}
            </Text>
            <Text tone="secondary" isUserText>
              {gym.name}
            </Text>
            <Text variant="caption" tone="accent">
              {formatTerm(plan)}
            </Text>
          </Column>
        </Row>
      </Card>
      <DateField
        label={t('payments.checkout.startDate')}
        hint={
          offer.minStartDate > offer.today
            ? t('payments.checkout.renewalHint')
            : t('payments.checkout.startHint')
        }
        value={startDate}
        minDate={offer.minStartDate}
        maxDate={offer.maxStartDate}
        onChange={(date) => onChange({ startDate: date })}
      />
      <Card gap="sm">
        <DetailRow label={t('payments.checkout.firstDay')} value={formatDate(startDate)} />
        <DetailRow label={t('payments.checkout.lastDay')} value={formatDate(endDate)} />
        <Divider />
        <DetailRow label={t('payments.checkout.price')} value={formatMoney(plan.priceMinor, currency)} />
        {joiningFeeMinor > 0 && (
          <DetailRow
            label={t('payments.checkout.joiningFee')}
            value={formatMoney(joiningFeeMinor, currency)}
          />
        )}
        <Divider />
        <DetailRow label={t('payments.checkout.total', { currency })} value={total} isStrong />
      </Card>
      {!offer.hasConsented && (
        <Checkbox
          label={t('payments.checkout.consent', { gymName: gym.name })}
          value={choices.marketingConsent}
          onChange={(marketingConsent) => onChange({ marketingConsent })}
        />
      )}
      {totalMinor > 0 && (
        <Text variant="caption" tone="faint">
          {t('payments.checkout.terms')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: 84, height: 84, borderRadius: RADII.md } });
