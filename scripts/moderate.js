// The operator's moderation tool. It connects with Google's Application Default Credentials.
import { writeFile } from 'node:fs/promises';
import { inspect, parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { idSchema } from '../functions/domain/schemas.js';
import {
  listOpenReports,
  MAX_LISTED_REPORTS,
  resolveReport,
  restoreGym,
  suspendGym,
} from '../functions/messaging/moderation.js';
import { readPhotoFile } from '../functions/photos/photoStore.js';

const USAGE = `Usage: node scripts/moderate.js --project PROJECT_ID COMMAND

  reports            List the oldest ${MAX_LISTED_REPORTS} open reports
  photo PHOTO_ID     Save a reported photo as PHOTO_ID.jpg
  resolve REPORT_ID  Close a report
  suspend GYM_ID     Hide a gym and stop its messages
  restore GYM_ID     Lift a suspension; the owner can then publish again`;

async function printReports(context) {
  const reports = await listOpenReports(context);
  for (const report of reports) {
    // inspect() escapes the terminal control characters that users' text may contain.
    console.log(inspect({ ...report, createdAt: new Date(report.createdAt) }));
  }
  console.log(`Open reports listed: ${reports.length}`);
}

async function savePhoto(context, photoId) {
  const file = await readPhotoFile(context, photoId, 'full');
  if (!file) throw new Error(`No photo with photoId=${photoId}`);
  await writeFile(`${photoId}.jpg`, file.bytes);
}

const COMMANDS_WITH_ID = new Map([
  ['photo', savePhoto],
  ['resolve', resolveReport],
  ['suspend', suspendGym],
  ['restore', restoreGym],
]);

async function runCommand() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [command, id] = positionals;
  const isValid = command === 'reports' || (COMMANDS_WITH_ID.has(command) && idSchema.safeParse(id).success);
  if (!values.project || !isValid) throw new Error(USAGE);

  const context = { db: getFirestore(initializeApp({ projectId: values.project })), now: Date.now() };
  if (command === 'reports') {
    await printReports(context);
    return;
  }
  await COMMANDS_WITH_ID.get(command)(context, id);
  console.log(`Done: ${command} ${id}`);
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
