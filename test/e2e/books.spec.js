import { readFile } from 'node:fs/promises';
import {
  chooseImportFile,
  createImportInput,
  importCsv,
  pasteImportCells,
} from '../support/importHelpers.js';
import { expect, test } from '../support/playwright.js';

function pressButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

test('an owner imports a workbook in three steps and undoes it', async ({ server, openApp }) => {
  const { owner, gymId } = await server.createGym();
  const page = await openApp(owner, '/import');

  await chooseImportFile(page, {
    name: 'old.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name\nJosé', 'latin1'),
  });
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');

  await chooseImportFile(page, 'workbook.xlsx');
  await expect(page.getByText('Monthly · 15 Dec 2026 – 14 Jan 2027')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 3 customers');
  await expect(page.getByText('3 customers imported')).toBeVisible();
  expect(await server.list('memberships', { gymId })).toHaveLength(3);

  await pressButton(page, 'Undo import');
  await pressButton(page, 'Remove them');
  await expect(page.getByText('3 customers were removed.')).toBeVisible();
  expect(await server.list('customers', { gymId })).toEqual([]);
});

test("pasted cells follow the owner's columns, date order, plans and namesakes", async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  await importCsv(gym, 'Name\nZoë Lund');
  const page = await openApp(gym.owner, '/import');
  await pasteImportCells(
    page,
    'Who\tPlan\tEnd date\nJosé Márquez\tGold\t05/06/2027\nZoë Lund\tGold\t05/06/2027',
  );

  await pressButton(page, 'Check columns');
  await pressButton(page, /^Who/);
  await page.getByRole('radio', { name: 'Full name' }).click();
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Answer the question first' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await pressButton(page, /^Plans/);
  await pressButton(page, /^Gold/);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Decide on 1 matching name');
  await page.getByRole('radio', { name: 'Same person' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 1 customer');

  await expect(page.getByText('1 customer imported')).toBeVisible();
  expect(await server.list('memberships', { gymId: gym.gymId })).toMatchObject([
    { customerName: 'José Márquez', planId: gym.planId, endDate: '2027-06-05' },
  ]);
});

test('an interrupted import resumes when it is opened', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await gym.call('startImport', await createImportInput('Name\nAna Silva\nDev Patel'));
  const page = await openApp(gym.owner, '/import');
  await pressButton(page, 'members.csv');
  await expect(page.getByText('2 customers imported')).toBeVisible();
});

test('an owner filters payments, refunds one and exports the books', async ({ server, openApp }) => {
  const { owner, call, planId } = await server.createGym();
  for (const [name, method] of [
    ['Ana Silva', 'cash'],
    ['Dev Patel', 'other'],
  ]) {
    await call('sellMembership', { customer: { name }, planId, method, qrToken: crypto.randomUUID() });
  }
  const page = await openApp(owner, '/transactions');
  await expect(page.getByRole('button', { name: '$98 Today' })).toBeVisible();

  await pressButton(page, 'Method');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await expect(page.getByText('Dev Patel')).toBeHidden();
  await pressButton(page, 'Ana Silva');
  await pressButton(page, 'Refund');
  await pressButton(page.getByRole('dialog'), /^Refund/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: '$49 Today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ana Silva' })).toContainText('Refunded');

  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Payments and refunds'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Refund,Ana Silva,Monthly,Cash,Succeeded,-49.00,-49.00,USD',
  );
});
