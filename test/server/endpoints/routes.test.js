import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createFakeProvider } from '../../../dev/payments/createFakeProvider.js';
import { createInboundRequest } from '../../../dev/ports/sms.js';
import { ROUTES } from '../../../functions/createServer.js';
import { getMarketingOptOutId } from '../../../functions/deliveries/optOuts.js';
import { createUnsubscribeUrl } from '../../../functions/deliveries/unsubscribeLinks.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createDatabaseBaseline } from './createDatabaseBaseline.js';
import { createSampleData } from './createSampleData.js';

const OVERSIZED_BODY = JSON.stringify({ text: 'x'.repeat(5_000_000) });
const OVERSIZED_URL_PART = 'a'.repeat(8000);

const server = await createTestServer();
const { gymId, member, photoId, undeliveredEvent, draftGym } = await createSampleData(server);
const { revertChanges } = await createDatabaseBaseline(server.projectId);

function buildEventRequest(changes) {
  const { rawBody, headers } = createFakeProvider(server).signEvent({ ...undeliveredEvent, ...changes });
  return { method: 'POST', headers, body: rawBody };
}

function listWebhookVariants(request) {
  return {
    'a GET request': {},
    'a missing body': { ...request, body: undefined },
    'a missing signature': { ...request, headers: { 'content-type': 'application/json' } },
    "another body's signature": { ...request, body: '{}' },
    'an oversized body': { ...request, body: OVERSIZED_BODY },
  };
}

const stopRequest = createInboundRequest(server.settings, { from: '+12025550143', text: 'STOP' });
const unsubscribeQuery = new URL(
  createUnsubscribeUrl(server, {
    gymId,
    customerId: member.customerId,
    optOutId: getMarketingOptOutId(server, gymId, member.email),
    language: 'en',
  }),
).search;

// A request is fetch()'s options with an optional `urlSuffix`.
const ROUTE_TABLE = {
  paymentEvent: {
    validRequest: buildEventRequest(),
    invalidRequests: {
      ...listWebhookVariants(buildEventRequest()),
      'a signed event without a reference': buildEventRequest({ reference: undefined }),
      'a signed event with a mistyped amount': buildEventRequest({ amountMinor: '4900' }),
      'a signed event with an oversized reference': buildEventRequest({ reference: OVERSIZED_URL_PART }),
    },
  },
  smsInbound: { validRequest: stopRequest, invalidRequests: listWebhookVariants(stopRequest) },
  photo: {
    validRequest: { urlSuffix: `/${photoId}/full.jpg` },
    invalidRequests: {
      'a POST request': { method: 'POST', urlSuffix: `/${photoId}/full.jpg` },
      'a missing id': {},
      "a private photo's id": { urlSuffix: `/${member.photoId}/full.jpg` },
      'an unknown size': { urlSuffix: `/${photoId}/original.jpg` },
      'an oversized id': { urlSuffix: `/${OVERSIZED_URL_PART}/full.jpg` },
    },
  },
  unsubscribe: {
    validRequest: { method: 'POST', urlSuffix: unsubscribeQuery },
    invalidRequests: {
      'a missing token': { method: 'POST' },
      "a token with another gym's id": {
        method: 'POST',
        urlSuffix: unsubscribeQuery.replace(gymId, draftGym.gymId),
      },
      'a list of tokens': { method: 'POST', urlSuffix: `${unsubscribeQuery}&token=second` },
      'an oversized token': { method: 'POST', urlSuffix: `?token=${OVERSIZED_URL_PART}` },
    },
  },
};

async function fetchStatus(name, { urlSuffix = '', ...options }) {
  const response = await fetch(`${server.url}/${name}${urlSuffix}`, options);
  return response.status;
}

test('the table has a row for every route', () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), Object.keys(ROUTES).sort());
});

for (const [name, { validRequest, invalidRequests }] of Object.entries(ROUTE_TABLE)) {
  describe(name, () => {
    for (const [description, request] of Object.entries(invalidRequests)) {
      test(`refuses ${description} and changes nothing`, async () => {
        assert.match(String(await fetchStatus(name, request)), /^4/);
        assert.deepEqual(await revertChanges(), []);
      });
    }

    test('accepts its valid request', async (t) => {
      t.after(revertChanges);
      assert.match(String(await fetchStatus(name, validRequest)), /^2/);
    });
  });
}
