import { once } from 'node:events';

/** Starts the express `app`. Port 0 picks a free one. Returns `{ port, close }`. */
export async function listen(app, port, host) {
  const httpServer = app.listen(port, host);
  await once(httpServer, 'listening');
  return {
    port: httpServer.address().port,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
