import express from 'express';
import { JOBS } from '../../functions/createServer.js';
import { PROJECT_ID } from '../stack/stackConfig.js';
import { renderConsolePage } from './renderConsolePage.js';

/** The routes behind the dev entry and the dev console. */
export function createControlRouter(stack, { clock, outbox, runJob }) {
  const router = express.Router();
  const jobNames = Object.keys(JOBS);

  router.get('/dev', (_request, response) => {
    response.send(renderConsolePage({ now: clock.now(), jobNames, messages: outbox.list() }));
  });

  router.get('/dev/config', (_request, response) => {
    const { publicHost: host, ports, appUrl } = stack;
    response.json({ projectId: PROJECT_ID, host, ports, appUrl, clockOffsetMs: clock.getOffset() });
  });

  router.get('/dev/clock', (_request, response) => response.json({ offsetMs: clock.getOffset() }));

  router.post('/dev/clock', express.urlencoded(), (request, response) => {
    const instant = Date.parse(request.body?.now);
    if (Number.isNaN(instant)) return response.status(400).send('"now" must be an ISO 8601 time.');
    clock.set(instant);
    response.redirect(303, '/dev');
  });

  router.post('/dev/clock/reset', (_request, response) => {
    clock.reset();
    response.redirect(303, '/dev');
  });

  router.post('/dev/jobs/:name', async (request, response) => {
    if (!jobNames.includes(request.params.name)) return response.sendStatus(404);
    await runJob(request.params.name);
    response.redirect(303, '/dev');
  });

  router.get('/dev/outbox', (request, response) => {
    const { channel, after = 0 } = request.query;
    response.json(outbox.list(channel).filter((message) => message.id > Number(after)));
  });

  router.post('/dev/outbox', express.json(), (request, response) =>
    response.json(outbox.record(request.body)),
  );

  return router;
}
