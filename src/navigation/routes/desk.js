export default [
  { name: 'Operations', path: 'operations', access: 'owner' },
  { name: 'Scanner', path: 'scan', access: 'owner' },
  { name: 'Memberships', path: 'memberships', access: 'user' },
  { name: 'Pass', path: 'pass/:membershipId', access: 'user' },
  { name: 'Claim', path: 'claim/:code?', access: 'user' },
];
