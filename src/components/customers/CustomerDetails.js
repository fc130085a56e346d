// The Details section of a record: contact buttons, personal details, consent, notes and the pass.
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, RowGroup, Text } from '..';
import { getLocalDate } from '../../../functions/domain/calendar';
import { formatPhone } from '../../../functions/domain/phone';
import { useFormat } from '../../hooks/useFormat';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { formatEmail } from '../../utils/formatEmail';
import CustomerPassActions from '../desk/CustomerPassActions';

export default function CustomerDetails({ customer, onEdit }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const { countryCode, timeZone } = useOwnerGym();
  const openLink = useOpenLink();
  const { name, phone, email, birthDate, emergencyName, emergencyPhone, lastVisitAt, notes } = customer;
  const { marketingConsent, consentAt, consentSource, optedOutAt } = customer;

  function renderCallButton(personName, number) {
    return (
      <IconButton
        icon="call"
        tone="accent"
        label={t('customers.details.call', { name: personName })}
        onPress={() => openLink(`tel:${number}`)}
      />
    );
  }

  function getConsentHint() {
    const decidedAt = optedOutAt ?? consentAt;
    if (!decidedAt) return t('customers.details.noConsentHint');
    const date = formatDate(getLocalDate(decidedAt, timeZone));
    if (marketingConsent) return t(`customers.consentSources.${consentSource}`, { date });
    return optedOutAt
      ? t('customers.details.optedOut', { date })
      : t('customers.details.withdrawn', { date });
  }

  const emergencyLines = [emergencyName, emergencyPhone && formatPhone(emergencyPhone, countryCode)].filter(
    Boolean,
  );
  return (
    <>
      <RowGroup>
        {phone && (
          <ListRow
            icon="phone-portrait-outline"
            title={formatPhone(phone, countryCode)}
            isUserText
            hint={t('customers.fields.phone')}
            control={renderCallButton(name, phone)}
          />
        )}
        {email && (
          <ListRow
            icon="at"
            title={formatEmail(email)}
            isUserText
            hint={t('customers.fields.email')}
            control={
              <IconButton
                icon="mail"
                tone="accent"
                label={t('customers.details.sendEmail', { name })}
                onPress={() => openLink(`mailto:${email}`)}
              />
            }
          />
        )}
        {!phone && !email && (
          <ListRow
            icon="add"
            title={t('customers.details.addContact')}
            hint={t('customers.details.addContactHint')}
            onPress={onEdit}
          />
        )}
        {emergencyLines.length > 0 && (
          <ListRow
            icon="medkit-outline"
            tone="danger"
            title={emergencyLines.join('\n')}
            isUserText
            hint={t('customers.fields.emergencyName')}
            control={emergencyPhone && renderCallButton(emergencyLines[0], emergencyPhone)}
          />
        )}
        {birthDate && (
          <ListRow
            icon="gift-outline"
            title={formatDate(birthDate, 'long')}
            hint={t('customers.fields.birthDate')}
          />
        )}
        <ListRow
          icon="log-in-outline"
          title={lastVisitAt ? formatDateTime(lastVisitAt, timeZone) : t('customers.details.noVisits')}
          hint={t('customers.details.lastVisit')}
        />
        <ListRow
          icon="megaphone-outline"
          tone={marketingConsent ? 'success' : 'neutral'}
          title={marketingConsent ? t('customers.fields.marketingConsent') : t('customers.details.noConsent')}
          hint={getConsentHint()}
        />
      </RowGroup>
      {notes !== '' && (
        <Card gap="xs" onPress={onEdit}>
          <Text variant="label" tone="secondary">
            {t('customers.fields.notes')}
          </Text>
          <Text isUserText align="auto">
            {notes}
          </Text>
        </Card>
      )}
      <CustomerPassActions customer={customer} />
    </>
  );
}
