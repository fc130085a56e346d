import { join } from 'node:path';
import cors from 'cors';
import express from 'express';
import { createServerClient } from '../stack/createServerClient.js';
import { createStackServices } from '../stack/createStackServices.js';
import { createControlRouter } from './createControlRouter.js';
import { createOutbox } from './createOutbox.js';
import { listen } from './listen.js';
import { mountRouters } from './mountRouters.js';
import { startSmtpServer } from './startSmtpServer.js';

/**
 * Starts the HTTP and SMTP servers of `stack`, serving the exported app from `webDirectory` if given.
 * Returns a server client for the stack's project, with `outbox` and `close()`.
 */
export async function startDevServer(stack, { webDirectory, onMessage } = {}) {
  const services = createStackServices(stack);
  const outbox = createOutbox(services.clock, onMessage);
  const server = { ...createServerClient(services), outbox, devServerUrl: stack.devServerUrl };

  const app = express();
  app.use('/dev', cors());
  app.use(createControlRouter(stack, server));
  await mountRouters(app, server);
  if (webDirectory) {
    // These directories' file names contain a content hash.
    for (const name of ['_expo', 'assets']) {
      app.use(`/${name}`, express.static(join(webDirectory, name), { immutable: true, maxAge: '1y' }));
    }
    app.use(express.static(webDirectory));
    app.get('/*screenPath', (_request, response) => response.sendFile('index.html', { root: webDirectory }));
  }

  const httpServer = await listen(app, stack.ports.devServer, stack.listenHost);
  const smtpServer = await startSmtpServer(stack.ports.smtp, outbox);
  return {
    ...server,
    close: () =>
      Promise.all([
        services.ports.email.close(),
        httpServer.close(),
        smtpServer.close(),
        services.db.terminate(),
      ]),
  };
}
