// A message is a delivery's content for any channel:
// `{ language, senderName, title, subject, body, html?, path, emailFooter?, smsFooter?, unsubscribeUrl? }`.
import { MANDATORY_TOPICS } from '../domain/reminders/routing.js';
import { getTemplateValues, renderTemplate } from '../domain/reminders/template.js';
import { getTranslator } from '../runtime/getTranslator.js';
import { getMarketingOptOutId } from './optOuts.js';
import { createUnsubscribeUrl } from './unsubscribeLinks.js';

const APP_NAME = 'Gymnook';

function composeNotice({ content, path, topic }, { language }) {
  const emailFooter = MANDATORY_TOPICS.includes(topic)
    ? undefined
    : getTranslator(language)('deliveries.noticeFooter');
  return { ...content, language, senderName: APP_NAME, subject: content.title, path, emailFooter };
}

function getCustomerPath({ customer, gym }) {
  if (customer.userId) return `/pass/${customer.lastMembershipId}`;
  return gym.status === 'published' ? `/gyms/${gym.id}` : null;
}

export function composeMessage(context, delivery, recipient, route) {
  if (delivery.kind === 'notice') return composeNotice(delivery, recipient);

  const { customer, gym, language } = recipient;
  const t = getTranslator(language);
  const values = { gymName: gym.name };
  const message = {
    language,
    senderName: gym.name,
    title: gym.name,
    body: renderTemplate(delivery.template, getTemplateValues(customer, language)),
    path: getCustomerPath(recipient),
  };
  if (delivery.kind === 'reminder') {
    return {
      ...message,
      subject: t('deliveries.reminderSubject', values),
      emailFooter: t('deliveries.reminderFooter', values),
    };
  }
  const optOutId = getMarketingOptOutId(context, gym.id, route.address);
  return {
    ...message,
    subject: t('deliveries.outreachSubject', values),
    emailFooter: t('deliveries.outreachFooter', values),
    smsFooter: t('deliveries.smsOptOut'),
    unsubscribeUrl: createUnsubscribeUrl(context, {
      gymId: gym.id,
      customerId: customer.id,
      optOutId,
      language,
    }),
  };
}
