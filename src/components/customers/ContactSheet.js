// The ways to reach a customer who has no app account, and therefore no message thread.
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '..';
import { useOpenLink } from '../../hooks/useOpenLink';

export default function ContactSheet({ customer: { name, phone, email }, onGiveClaimCode, onClose }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const createLinkAction = (icon, label, url) => ({ icon, label, onPress: () => openLink(url) });
  const actions = [
    phone && createLinkAction('chatbubble-outline', t('customers.contact.sms'), `sms:${phone}`),
    phone && createLinkAction('call-outline', t('customers.contact.call'), `tel:${phone}`),
    email && createLinkAction('mail-outline', t('customers.contact.email'), `mailto:${email}`),
    {
      icon: 'qr-code-outline',
      label: t('desk.claim.action'),
      hint: t('customers.contact.claimHint'),
      onPress: onGiveClaimCode,
    },
  ];

  return (
    <ActionSheet title={name} subtitle={t('customers.contact.noApp')} actions={actions} onClose={onClose} />
  );
}
