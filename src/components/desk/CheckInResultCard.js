// The answer for one customer: who they are, what is left or wrong, and the button that resolves it.
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, Notice, Row, Text, Touchable } from '..';
import { useAdmissionText } from '../../hooks/useAdmissionText';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useUndoCheckIn } from '../../hooks/useUndoCheckIn';
import { getCustomerQuery } from '../../services/backend/customers';
import CustomerAvatar from '../customers/CustomerAvatar';
import VerdictCard from './VerdictCard';

const VERDICT_TONES = { admitted: 'success', already_checked_in: 'warning', no_active_membership: 'danger' };

const REMEDY_BY_CAUSE = {
  frozen: 'resume',
  not_started: 'startToday',
  no_visits_left: 'renew',
  ended: 'renew',
  cancelled: 'sell',
  no_plan: 'sell',
};

function WarningLine({ icon, tone, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="heading" tone={tone} isUserText style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

export default function CheckInResultCard({ result, onRemedy, onDismiss }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatRefusal, formatRemainder, formatDebt } = useAdmissionText();
  const { undoCheckIn, isBusy, errorMessage } = useUndoCheckIn();
  const customerQuery = useLiveDocument(getCustomerQuery(result.customer.id));
  const customer = (customerQuery.isLive && customerQuery.data) || result.customer;
  const { reason, cause, term, visitId } = result;
  const verdict = reason ?? 'admitted';
  const remedyName = REMEDY_BY_CAUSE[cause] ?? (customer.owedMinor > 0 ? 'takePayment' : null);

  async function undoVisit() {
    if (await undoCheckIn(visitId)) onDismiss();
  }

  return (
    <VerdictCard tone={VERDICT_TONES[verdict]} title={t(`desk.verdicts.${verdict}`)} onDismiss={onDismiss}>
      <Touchable onPress={() => openScreen('Customer', { customerId: customer.id })}>
        <Row gap="md">
          <CustomerAvatar customer={customer} size={80} />
          <Column gap={0} isFlexible>
            <Text variant="title" isUserText numberOfLines={3}>
              {customer.name}
            </Text>
            {term && (
              <Text variant="heading" weight="regular" tone="secondary" isUserText numberOfLines={2}>
                {term.planName}
              </Text>
            )}
            {term && !cause && <Text variant="heading">{formatRemainder(term, customer)}</Text>}
          </Column>
          <Icon name="chevron-forward" size={18} tone="faint" />
        </Row>
      </Touchable>
      {reason && <WarningLine icon="time-outline" tone="default" text={formatRefusal(result)} />}
      {customer.owedMinor > 0 && (
        <WarningLine icon="cash-outline" tone="danger" text={formatDebt(customer)} />
      )}
      {Boolean(customer.alert) && <WarningLine icon="warning" tone="warning" text={customer.alert} />}
      <Notice message={errorMessage} />
      {remedyName && (
        <Button
          label={t(`desk.remedies.${remedyName}`)}
          onPress={() => onRemedy({ name: remedyName, customer, term })}
        />
      )}
      {visitId && (
        <Button
          label={t('desk.undo')}
          icon="arrow-undo-outline"
          variant="grey"
          isBusy={isBusy}
          onPress={undoVisit}
        />
      )}
    </VerdictCard>
  );
}
