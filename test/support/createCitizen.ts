import { createLogin } from '../../dev/commands/seedCommands';
import { getLogin } from '../../dev/seed/logins';

let accountCount = 0;

/** A new account with the details of the test login `citizen` and contacts of its own. */
export async function createCitizen(server, profileOverrides = {}) {
  accountCount += 1;
  const login = {
    ...getLogin('citizen'),
    uid: `account${accountCount}`,
    email: `account${accountCount}@example.test`,
    mobile: `+91${8000000000 + accountCount}`,
  };
  await createLogin(server, login);
  await server.mergeDocument(`users/${login.uid}`, {
    language: 'en',
    ...profileOverrides,
  });
  return login;
}
