const loadPassScreen = () => import('../../screens/passes/PassScreen');

// In a browser the pass's code loads with the list, so that a pass opens offline.
async function loadMembershipsScreen() {
  const [screenModule] = await Promise.all([
    import('../../screens/passes/MembershipsScreen'),
    loadPassScreen(),
  ]);
  return screenModule;
}

export default [
  {
    name: 'Operations',
    path: 'operations',
    access: 'owner',
    load: () => import('../../screens/desk/OperationsScreen'),
  },
  { name: 'Scanner', path: 'scan', access: 'owner', load: () => import('../../screens/desk/ScannerScreen') },
  { name: 'Memberships', path: 'memberships', access: 'user', load: loadMembershipsScreen },
  { name: 'Pass', path: 'pass/:membershipId', access: 'user', load: loadPassScreen },
  {
    name: 'Claim',
    path: 'claim/:code?',
    access: 'user',
    load: () => import('../../screens/passes/ClaimScreen'),
  },
];
