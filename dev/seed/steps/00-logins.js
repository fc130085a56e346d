import { LOGINS } from '../logins.js';

export default async function seedLogins({ server }) {
  for (const login of Object.values(LOGINS)) await server.createUser(login);
}
