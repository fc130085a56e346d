import { JOBS } from '../../functions/createServer.js';
import { MINUTE_MS } from '../../functions/domain/calendar.js';

/** Runs each job now and at its interval: the Functions emulator never fires schedules. Returns `stop`. */
export function startJobTimers(server) {
  const timers = Object.entries(JOBS).map(([name, { intervalMinutes }]) => {
    const runJob = () => Promise.resolve(server.runJob(name)).catch(console.error);
    runJob();
    return setInterval(runJob, intervalMinutes * MINUTE_MS);
  });
  return () => timers.forEach(clearInterval);
}
