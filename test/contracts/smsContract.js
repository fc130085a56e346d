import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

/**
 * Declares the tests that every SMS adapter must pass. `createHarness(t)` runs for each test and resolves to:
 * - `port`: the adapter
 * - `phone`, which the provider accepts, and `rejectedPhone`, which it refuses
 * - `readMessages()`: the `{ to, text }` that arrived during this test
 * - `createInboundRequest({ from, text })`: the provider's signed webhook request, as `{ headers, rawBody }`
 */
export function describeSmsContract(adapterName, createHarness) {
  describe(`SMS port contract: ${adapterName}`, () => {
    test('delivers a long text in any script as one message', async (t) => {
      const { port, phone, readMessages } = await createHarness(t);
      const message = { to: phone, text: 'नमस्ते 💪 مرحبا\n'.repeat(12).trim() };
      await port.send(message);
      assert.deepEqual(await readMessages(), [message]);
    });

    test('reports a refused number as rejected', async (t) => {
      const { port, rejectedPhone } = await createHarness(t);
      await assert.rejects(port.send({ to: rejectedPhone, text: 'Hello' }), {
        name: 'SendError',
        kind: 'rejected',
      });
    });

    test('reads the sender and text of a signed inbound message', async (t) => {
      const { port, phone, createInboundRequest } = await createHarness(t);
      const message = { from: phone, text: 'STOP' };
      assert.deepEqual(await port.parseInbound(await createInboundRequest(message)), message);
    });

    test('refuses an inbound message whose body was changed', async (t) => {
      const { port, phone, createInboundRequest } = await createHarness(t);
      const request = await createInboundRequest({ from: phone, text: 'STOP' });
      const { rawBody } = await createInboundRequest({ from: phone, text: 'START' });
      assert.equal(await port.parseInbound({ ...request, rawBody }), null);
    });

    test('refuses an inbound message without a signature', async (t) => {
      const { port, phone, createInboundRequest } = await createHarness(t);
      const request = await createInboundRequest({ from: phone, text: 'START' });
      assert.equal(await port.parseInbound({ ...request, headers: {} }), null);
    });
  });
}
