// The test logins. dev/README.md lists them for developers.
import { TEST_PASSWORD } from '../stack/createServerClient.js';

function createLogin(name, displayName, role) {
  return {
    uid: `demo-${name}`,
    email: `${name}@gymnook.example`,
    password: TEST_PASSWORD,
    displayName,
    role,
  };
}

export const LOGINS = {
  owner: createLogin('owner', 'Dana Whitfield', 'owner'),
  member: createLogin('member', 'Camila Reyes', 'member'),
  newOwner: createLogin('new-owner', 'Theo Marsh', 'owner'),
  newMember: createLogin('new-member', 'Priya Nair', 'member'),
};
