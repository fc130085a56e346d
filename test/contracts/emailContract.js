import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

const EMAIL = {
  fromName: 'Foundry Strength',
  subject: 'Your membership',
  text: 'Hello',
  html: '<p>Hello</p>',
};

/**
 * Declares the tests that every email adapter must pass. `createHarness(t)` runs for each test and resolves to:
 * - `port`: the adapter; `unavailablePort`: the adapter configured for a provider that cannot be reached
 * - `address`, which the provider accepts, and `rejectedAddress`, which it refuses
 * - `readEmails()`: what arrived during this test, parsed by mailparser
 */
export function describeEmailContract(adapterName, createHarness) {
  async function sendAndRead(t, fields) {
    const { port, address, readEmails } = await createHarness(t);
    await port.send({ ...EMAIL, to: address, ...fields });
    const emails = await readEmails();
    assert.deepEqual(
      emails.map((email) => email.to.text),
      [address],
    );
    return emails[0];
  }

  describe(`email port contract: ${adapterName}`, () => {
    test('delivers the name, subject and both bodies in any script', async (t) => {
      const fields = { fromName: 'Fit, "Frei" <3', subject: 'عضويتك', text: 'नमस्ते 💪', html: '<p>Größe</p>' };
      const { from, subject, text, html } = await sendAndRead(t, fields);
      assert.deepEqual(
        { fromName: from.value[0].name, subject, text: text.trim(), html: html.trim() },
        fields,
      );
    });

    test('passes additional headers on', async (t) => {
      const { headerLines } = await sendAndRead(t, {
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      });
      assert.ok(headerLines.some(({ line }) => line === 'List-Unsubscribe-Post: List-Unsubscribe=One-Click'));
    });

    test('a line break in the name or subject adds no header', async (t) => {
      const text = 'Foundry\r\nX-Added: yes';
      const { headers } = await sendAndRead(t, { fromName: text, subject: text });
      assert.equal(headers.has('x-added'), false);
    });

    test('reports a refused address as rejected', async (t) => {
      const { port, rejectedAddress } = await createHarness(t);
      await assert.rejects(port.send({ ...EMAIL, to: rejectedAddress }), {
        name: 'SendError',
        kind: 'rejected',
      });
    });

    test('reports an unreachable provider as unavailable', async (t) => {
      const { unavailablePort, address } = await createHarness(t);
      await assert.rejects(unavailablePort.send({ ...EMAIL, to: address }), {
        name: 'SendError',
        kind: 'unavailable',
      });
    });
  });
}
