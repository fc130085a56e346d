import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

/**
 * Registers the tests that every push adapter must pass. `validToken` belongs to a test device, whose
 * notifications `listReceived()` resolves to as `{ title, body, path }`. `revokedToken` belongs to none.
 */
export function describePushContract({ port, validToken, revokedToken, listReceived }) {
  async function findReceived(path) {
    const notifications = await listReceived();
    return notifications
      .filter((notification) => notification.path === path)
      .map(({ title, body }) => ({ title, body }));
  }

  describe('push port contract', () => {
    test('delivers the title, body and path once and unchanged', async () => {
      const content = { title: 'رسالة من "Café" <b>', body: 'नमस्ते & 💪' };
      const path = `/threads/${randomUUID()}`;
      await port.send('user', { ...content, path, token: validToken });

      assert.deepEqual(await findReceived(path), [content]);
    });

    test('rejects a revoked token with a SendError and delivers nothing', async () => {
      const path = `/threads/${randomUUID()}`;
      const payload = { title: 'Title', body: 'Body', path, token: revokedToken };

      await assert.rejects(port.send('user', payload), { name: 'SendError', kind: 'rejected' });
      assert.deepEqual(await findReceived(path), []);
    });
  });
}
