// Serves the fake provider's payment sheet and onboarding page.
import express from 'express';
import { createFakeProvider, TEST_CARDS } from '../../payments/createFakeProvider.js';
import { ONBOARDING_OUTCOMES, renderOnboardingPage, renderPaymentPage } from '../../payments/renderPages.js';

const LATE_EVENT_DELAY_MS = 10_000;

export default function createPaymentsRouter(dependencies) {
  const provider = createFakeProvider(dependencies);
  const router = express.Router();
  const parseForm = express.urlencoded({ extended: false });

  router.param('objectId', async (_request, response, next, objectId) => {
    response.locals.object = await provider.readObject(objectId);
    if (response.locals.object) next();
    else response.sendStatus(404);
  });

  router.get('/dev/pay/:objectId', (_request, response) =>
    response.send(renderPaymentPage(response.locals.object)),
  );

  router.post('/dev/pay/:objectId', parseForm, async (request, response) => {
    const session = response.locals.object;
    const card = TEST_CARDS.find(({ number }) => number === request.body.choice);
    if (!card) return response.sendStatus(400);
    const event = await provider.submitCard(session.id, card);
    const deliverEvent = () => provider.deliverEvent(event).catch(console.error);
    if (event && card.isLate) setTimeout(deliverEvent, LATE_EVENT_DELAY_MS).unref();
    else if (event) await deliverEvent();
    return response.redirect(303, session.returnUrl);
  });

  router.get('/dev/onboarding/:objectId', (_request, response) =>
    response.send(renderOnboardingPage(response.locals.object)),
  );

  router.post('/dev/onboarding/:objectId', parseForm, async (request, response) => {
    const account = response.locals.object;
    const outcome = ONBOARDING_OUTCOMES.find(({ value }) => value === request.body.choice);
    if (!outcome) return response.sendStatus(400);
    await provider.deliverEvent(await provider.setPayoutStatus(account.id, outcome.value));
    return response.redirect(303, account.returnUrl);
  });

  return router;
}
