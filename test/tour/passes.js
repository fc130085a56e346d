function getPassPath(status) {
  return async ({ server, demo }) => {
    const [membership] = await server.list('memberships', {
      customerId: demo.customers.member.customerId,
      status,
    });
    return `/pass/${membership.id}`;
  };
}

async function openPassOffline(page) {
  const card = page.getByRole('button', { name: /Foundry Strength.*Active/ });
  await card.waitFor();
  await page.context().setOffline(true);
  await card.click();
}

async function submitWrongCode(page) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('alert').waitFor();
}

export default [
  { name: 'list', user: 'member', path: '/memberships' },
  { name: 'pass', user: 'member', path: getPassPath('active') },
  { name: 'expired', user: 'member', path: getPassPath('expired') },
  { name: 'offline', user: 'member', path: '/memberships', open: openPassOffline },
  {
    name: 'visits',
    user: 'member',
    path: getPassPath('active'),
    open: (page) => page.getByRole('button', { name: 'Your visits' }).click(),
  },
  { name: 'empty', user: 'newMember', path: '/memberships' },
  { name: 'claim', user: 'newMember', path: '/claim/7K01MQ2X9D', open: submitWrongCode },
];
