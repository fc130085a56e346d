// `npm run screenshots`: visits the stops of test/tour/ on the demo data. docs/testing.md lists the flags.
import { parseArgs } from 'node:util';
import { acquireStack } from '../../dev/stack/acquireStack.js';
import { importDefault, listModules } from '../../dev/stack/files.js';
import { runCommand, SetupError } from '../../dev/stack/processes.js';
import { launchApp } from './browser/launchApp.js';
import { loadDemoData } from './loadDemoData.js';
import { visitStop } from './tour/visitStop.js';

const MAX_PHONE_WIDTH = 600;
const SHORT_STOPS_PER_AREA = 2;

const OPTIONS = {
  widths: { type: 'string' },
  themes: { type: 'string' },
  language: { type: 'string' },
  short: { type: 'boolean', default: false },
};

/** Returns the stops whose `<area>/<name>` id starts with any of `prefixes`, or all without a prefix. */
async function loadStops(prefixes, maxStopsPerArea) {
  const stops = [];
  for (const { name: area, path } of listModules('test/tour')) {
    const areaStops = (await importDefault(path)).slice(0, maxStopsPerArea);
    stops.push(...areaStops.map((stop) => ({ ...stop, id: `${area}/${stop.name}` })));
  }
  return stops.filter(({ id }) => prefixes.length === 0 || prefixes.some((prefix) => id.startsWith(prefix)));
}

function groupByLayout(widths) {
  const phoneWidths = widths.filter((width) => width <= MAX_PHONE_WIDTH);
  const wideWidths = widths.filter((width) => width > MAX_PHONE_WIDTH);
  return [phoneWidths, wideWidths].filter((group) => group.length > 0);
}

runCommand(async () => {
  const { values: flags, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const widths = (flags.widths ?? (flags.short ? '390' : '390,360,1280')).split(',').map(Number);
  const themes = (flags.themes ?? (flags.short ? 'dark' : 'dark,light')).split(',');
  const stops = await loadStops(positionals, flags.short ? SHORT_STOPS_PER_AREA : Infinity);
  if (stops.length === 0) throw new SetupError(`No stop in test/tour/ matches: ${positionals.join(' ')}`);

  await acquireStack({ withFunctions: true });
  const { browser, server } = await launchApp();
  const demo = await loadDemoData(server);

  let failedCount = 0;
  for (const stop of stops) {
    const problems = [];
    for (const layoutWidths of groupByLayout(widths)) {
      const variants = { widths: layoutWidths, themes, language: flags.language };
      problems.push(...(await visitStop({ browser, server, demo }, stop, variants)));
    }
    if (problems.length > 0) failedCount += 1;
    console.log([`${problems.length > 0 ? '✖' : '✔'} ${stop.id}`, ...new Set(problems)].join('\n    '));
  }
  console.log(`Screenshots are in screenshots/\n${stops.length - failedCount} passed, ${failedCount} failed`);
  return failedCount > 0 ? 1 : 0;
});
