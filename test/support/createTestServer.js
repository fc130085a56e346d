import { randomBytes } from 'node:crypto';
import { after } from 'node:test';
import express from 'express';
import { deleteApp } from 'firebase/app';
import { createOutbox, createRecordingEmailSender } from '../../dev/server/createOutbox.js';
import { listen } from '../../dev/server/listen.js';
import { mountRouters } from '../../dev/server/mountRouters.js';
import { createEmulatorServices } from '../../dev/stack/createEmulatorServices.js';
import { createManualClock } from '../../dev/stack/createManualClock.js';
import { createServerClient } from '../../dev/stack/createServerClient.js';
import { clearProject, loadRules } from '../../dev/stack/emulatorApi.js';
import { LOOPBACK_HOST } from '../../dev/stack/stackConfig.js';
import { ROUTES } from '../../functions/createServer.js';
import { createClientDb } from './createClientDb.js';
import { createFixtures } from './createFixtures.js';
import { recordIndexUsage } from './indexUsage.js';
import { DEFAULT_TEST_INSTANT } from './testInstant.js';

/** Serves each HTTP route at /<name>, with the body parsing and `rawBody` that Cloud Functions provide. */
function mountFunctionRoutes(app, server) {
  const options = {
    limit: '10mb',
    verify(request, _response, buffer) {
      request.rawBody = buffer;
    },
  };
  const parsers = [
    express.json(options),
    express.text(options),
    express.urlencoded({ ...options, extended: true }),
    express.raw({ ...options, type: '*/*' }),
  ];
  for (const name of Object.keys(ROUTES)) {
    app.use(`/${name}`, parsers, (request, response) => server.handleRoute(name, request, response));
  }
}

function createRecordingLogger() {
  const logger = { entries: [] };
  for (const level of ['debug', 'info', 'warn', 'error']) {
    logger[level] = (...values) => logger.entries.push({ level, values });
  }
  return logger;
}

/** Starts the real server code on an empty project of its own. The caller must `close()` it. */
export async function startIsolatedServer({
  now = DEFAULT_TEST_INSTANT,
  environment,
  ports,
  recordsIndexUsage = true,
} = {}) {
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  await loadRules(projectId);

  const app = express();
  const httpServer = await listen(app, 0, LOOPBACK_HOST);
  const url = `http://${LOOPBACK_HOST}:${httpServer.port}`;
  const clock = createManualClock(now);
  const outbox = createOutbox(clock);
  const server = createServerClient(
    createEmulatorServices({
      projectId,
      clock,
      outbox,
      devServerUrl: url,
      environment: { APP_URL: 'https://gymnook.example', API_URL: url, ...environment },
      ports: { email: createRecordingEmailSender(outbox), ...ports },
      logger: createRecordingLogger(),
    }),
  );
  mountFunctionRoutes(app, server);
  await mountRouters(app, { ...server, outbox, devServerUrl: url });

  const clientDbs = new Map();
  return {
    ...server,
    ...createFixtures(server),
    projectId,
    url,
    outbox,
    getClientDb(uid = null) {
      if (!clientDbs.has(uid)) clientDbs.set(uid, createClientDb(projectId, uid));
      return clientDbs.get(uid);
    },
    async close() {
      await Promise.all([...clientDbs.values()].map((db) => deleteApp(db.app)));
      await Promise.all([
        httpServer.close(),
        server.db.terminate(),
        recordsIndexUsage && recordIndexUsage(projectId),
      ]);
      await clearProject(projectId);
    },
  };
}

/** startIsolatedServer() for node:test: it closes after the calling file or test. See docs/testing.md. */
export async function createTestServer(options) {
  const server = await startIsolatedServer(options);
  after(server.close);
  return server;
}
