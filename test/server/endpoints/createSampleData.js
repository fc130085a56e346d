import { createImageBase64 } from '../../support/createImage.js';
import { createPaymentFixtures } from '../../support/createPaymentFixtures.js';
import { createPopulatedGym } from '../../support/createPopulatedGym.js';

let phoneCount = 0;

async function requestPhoneCode(server) {
  phoneCount += 1;
  const phone = `+12025550${100 + phoneCount}`;
  await server.call('requestPhoneCode', { phone });
  const { text } = server.outbox.list('sms').find(({ to }) => to === phone);
  return { phone, code: text.match(/\d{6}/)[0] };
}

/** Returns the `data` from which the rows of the endpoint table build their requests. */
export async function createSampleData(server) {
  const [gym, draftGym, newcomer, leaver] = await Promise.all([
    createPopulatedGym(server),
    server.createGym({ isPublished: false }),
    server.createUser({ role: 'owner' }),
    server.createUser(),
  ]);
  const { returnUrl, submitCard } = createPaymentFixtures(server);
  return {
    ...gym,
    draftGym,
    newcomer,
    leaver,
    userWithoutProfile: await server.auth.createUser({}),
    returnUrl,
    imageBase64: await createImageBase64(),
    signInCode: await requestPhoneCode(server),
    linkCode: await requestPhoneCode(server),
    undeliveredEvent: await submitCard(await createPaymentFixtures(server).startCheckout(gym)),
  };
}
