import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { getCustomerEventsQuery } from '../../../src/services/backend/customers.js';
import { createImageBase64 } from '../../support/createImage.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createCustomerGym } from './createCustomerGym.js';

const server = await createTestServer();
const gym = await createCustomerGym(server);

describe('changing a customer', () => {
  let customerId;
  const readCustomer = () => server.read('customers', customerId);
  const editCustomer = (changes, previousValues = {}) =>
    gym.call('editCustomer', { customerId, changes, previousValues });
  const listEvents = async () =>
    gym.backend.fetchDocuments(getCustomerEventsQuery(await readCustomer()).build(gym.backend.db));

  beforeEach(async () => {
    customerId = await gym.addCustomer('Amara Okafor', { email: 'amara@example.com' });
  });

  it('loses nothing when two devices save different fields at once', async () => {
    await Promise.all([
      editCustomer({ phone: '(202) 555-0143' }, { phone: null }),
      editCustomer({ notes: 'Knee injury' }, { notes: '' }),
    ]);
    const { phone, notes, email } = await readCustomer();
    assert.deepEqual([phone, notes, email], ['+12025550143', 'Knee injury', 'amara@example.com']);
  });

  it('refuses to overwrite a value that the editor has not seen, and returns it', async () => {
    await editCustomer({ notes: 'Knee injury' }, { notes: '' });
    await assert.rejects(editCustomer({ notes: 'Locker 4' }, { notes: '' }), {
      reason: 'customer_changed',
      details: { storedValues: { notes: 'Knee injury' } },
    });
  });

  const refusedChanges = [
    [{ name: '  ' }, 'required'],
    [{ name: '???' }, 'name_needs_letters'],
    [{ phone: '12' }, 'invalid_phone'],
    [{ email: 'amara@' }, 'invalid_email'],
    [{ birthDate: '2027-03-02' }, 'birth_date_in_future'],
    [{ notes: 'x'.repeat(2001) }, 'text_too_long'],
  ];
  for (const [changes, reason] of refusedChanges) {
    it(`refuses a bad ${Object.keys(changes)} with ${reason}`, () =>
      assert.rejects(editCustomer(changes), { reason }));
  }

  it('ignores fields that only the server may set', async () => {
    await editCustomer({ userId: 'someone', paidMinor: 5 });
    const { userId, paidMinor } = await readCustomer();
    assert.deepEqual([userId, paidMinor], [null, 0]);
  });

  it('starts without marketing consent', async () => {
    assert.equal((await readCustomer()).marketingConsent, false);
  });

  it('records when and how consent was given', async () => {
    await editCustomer({ marketingConsent: true });
    const { marketingConsent, consentAt, consentSource } = await readCustomer();
    assert.deepEqual([marketingConsent, consentAt, consentSource], [true, server.clock.now(), 'desk']);
  });

  it('does not let the owner override an opt-out', async () => {
    await server.db.collection('customers').doc(customerId).update({ optedOutAt: server.clock.now() });
    await assert.rejects(editCustomer({ marketingConsent: true }), { reason: 'customer_opted_out' });
  });

  it('lists the history newest first', async () => {
    await editCustomer({ alert: 'Bring ID' }, { alert: null });
    await gym.call('addCustomerNote', { customerId, note: 'Asked about the annual plan' });
    assert.deepEqual(
      (await listEvents()).map(({ type }) => type),
      ['note_added', 'details_changed', 'created'],
    );
  });

  it('deletes a note', async () => {
    await gym.call('addCustomerNote', { customerId, note: 'Wrong person' });
    await gym.call('deleteCustomerNote', { eventId: (await listEvents())[0].id });
    assert.deepEqual(
      (await listEvents()).map(({ type }) => type),
      ['created'],
    );
  });

  it('deletes no other history entry', async () => {
    const [createdEvent] = await listEvents();
    await assert.rejects(gym.call('deleteCustomerNote', { eventId: createdEvent.id }), {
      reason: 'not_found',
    });
  });

  it('deletes the previous photo when it is replaced', async () => {
    const imageBase64 = await createImageBase64();
    await gym.call('setCustomerPhoto', { customerId, imageBase64 });
    await gym.call('setCustomerPhoto', { customerId, imageBase64 });
    const photos = await server.list('photos', { gymId: gym.gymId });
    assert.deepEqual(
      photos.map(({ id }) => id),
      [(await readCustomer()).photoId],
    );
  });
});
