import { getOptOutReference, getSmsStopId } from '../deliveries/optOuts.js';
import { renderCardHtml } from '../deliveries/renderCardHtml.js';
import { parseUnsubscribeToken } from '../deliveries/unsubscribeLinks.js';
import { selectLanguage } from '../domain/languages.js';
import { normalizeSearchText } from '../domain/searchText.js';
import { readDocument } from '../runtime/documents.js';
import { getTranslator } from '../runtime/getTranslator.js';
import { setAddressConsent } from './consent.js';

const STOP_PATTERN =
  /^(please )?(stop|stopp|stopall|unsubscribe|opt ?out|revoke)\b|^(cancel|end|quit|alto|baja)$/;
const START_PATTERN = /^(start|unstop)$/;

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

/** Returns 'confirm', 'unsubscribed' or 'resubscribed'. Mail scanners follow links, so only POST acts. */
async function applyRequest(context, request, link) {
  if (request.method !== 'POST') return 'confirm';
  const marketingConsent = request.body?.action === 'resubscribe';
  await setAddressConsent(context, link, marketingConsent);
  return marketingConsent ? 'resubscribed' : 'unsubscribed';
}

function renderPage(language, state, gym) {
  const t = getTranslator(language);
  const values = { gymName: gym?.name ?? t('deliveries.unsubscribePage.unknownGym') };
  const actions = {
    confirm: { label: t('deliveries.unsubscribe'), value: 'unsubscribe' },
    unsubscribed: { label: t('deliveries.resubscribe'), value: 'resubscribe' },
  };
  return renderCardHtml({
    language,
    heading: t(`deliveries.unsubscribePage.${state}.heading`, values),
    text: t(`deliveries.unsubscribePage.${state}.text`, values),
    action: actions[state],
  });
}

export const unsubscribe = {
  async handle(context, request, response) {
    response.set(PAGE_HEADERS);
    const link = parseUnsubscribeToken(context, request.query.token);
    if (!link) {
      response.status(404).send(renderPage(selectLanguage(request.acceptsLanguages()), 'invalid'));
      return;
    }
    const gym = await readDocument(context.db.collection('gyms').doc(link.gymId));
    const state = await applyRequest({ ...context, gym }, request, link);
    response.send(renderPage(link.language, state, gym));
  },
};

export const smsInbound = {
  async handle(context, request, response) {
    const message = request.method === 'POST' && (await context.ports.sms?.parseInbound(request));
    if (!message) {
      response.sendStatus(403);
      return;
    }
    const keyword = normalizeSearchText(message.text);
    const reference = getOptOutReference(context, getSmsStopId(context, message.from));
    if (STOP_PATTERN.test(keyword)) await reference.set({ createdAt: context.now });
    if (START_PATTERN.test(keyword)) await reference.delete();
    response.sendStatus(204);
  },
};
