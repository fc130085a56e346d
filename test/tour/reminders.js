import { createReminderGym } from '../support/reminderFixtures.js';

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

const createOwner =
  (plan) =>
  async ({ server }) =>
    (await createReminderGym(server, { plan })).owner;

async function createLinkedMember({ server, demo }) {
  const member = await server.createUser();
  const gym = await createReminderGym(server);
  await gym.addMember({ userId: member.uid });
  demo.consentGymId = gym.gymId;
  return member;
}

export default [
  { name: 'rules', user: 'owner', path: '/reminders' },
  { name: 'outreach-editor', user: 'owner', path: '/outreach/new' },
  {
    name: 'rule-editor',
    user: 'owner',
    path: '/reminders',
    open: (page) => page.getByRole('button', { name: /30 days before the end/ }).click(),
  },
  { name: 'rules-suggested', user: createOwner(), path: '/reminders' },
  { name: 'rules-empty', user: createOwner({ reminderEligible: false }), path: '/reminders' },
  { name: 'history', user: 'owner', path: '/reminders/history' },
  {
    name: 'delivery',
    user: 'owner',
    path: '/reminders/history?status=sent',
    open: (page) =>
      page
        .getByRole('button', { name: /Sent (Email|SMS)/ })
        .first()
        .click(),
  },
  {
    name: 'outreach-list',
    user: 'owner',
    path: '/reminders',
    open: (page) => selectOption(page, 'Outreach'),
  },
  {
    name: 'outreach-empty',
    user: createOwner(),
    path: '/reminders',
    open: (page) => selectOption(page, 'Outreach'),
  },
  { name: 'outreach-sent', user: 'owner', path: ({ demo }) => `/outreach/${demo.outreachIds.news}` },
  {
    name: 'outreach-scheduled',
    user: 'owner',
    path: ({ demo }) => `/outreach/${demo.outreachIds.scheduled}`,
  },
  {
    name: 'outreach-sms-later',
    user: 'owner',
    path: '/outreach/new?audienceType=expired&days=30',
    async open(page) {
      await selectOption(page, 'SMS');
      await page.getByText(/SMS segment/).waitFor();
      await selectOption(page, 'Later');
      await page.getByLabel('Time', { exact: true }).fill('22:30');
      await page.getByText(/Phones will buzz/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'outreach-offline',
    user: 'owner',
    path: '/outreach/new',
    async open(page) {
      await page.getByText(/will get it/).waitFor();
      await page.context().setOffline(true);
      await selectOption(page, 'All active');
      await page.getByRole('textbox', { name: 'Message' }).fill('Hi {firstName}');
      await page.getByText(/couldn't count/).click();
    },
  },
  { name: 'consent', user: createLinkedMember, path: ({ demo }) => `/gyms/${demo.consentGymId}/consent` },
];
