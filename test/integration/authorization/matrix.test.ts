// Keeps the crash reports that the matrix sends out of the test output.
import '../../support/recordConsole';
import { MAX_REQUEST_BYTES } from '../../../functions/src/core/callable';
import { CALLABLES, ROUTES } from '../../../functions/src/features';
import { createTestServer } from '../../support/createTestServer';
import { seedTicketService } from '../../support/ticketService';
import { listEndpoints } from './endpoints';
import { EVERYONE, UID_BY_ROLE, createMissingAccounts } from './roles';

const CALLABLE_NAMES = CALLABLES.map(callable => callable.contract.name);
const server = createTestServer();
let baseUrl;
const endpoints = listEndpoints(server, () => baseUrl);

beforeAll(async () => {
  await seedTicketService(server);
  await createMissingAccounts(server);
  baseUrl = await server.serveRoutes();
});
afterAll(() => server.stop());

function describeOutcome(endpoint, errorCode) {
  if (errorCode === null) {
    return 'allowed';
  }
  const refusalCodes = [
    'unauthenticated',
    'permission-denied',
    endpoint.refusalCode,
  ];
  return refusalCodes.includes(errorCode) ? 'refused' : errorCode;
}

/** The denied roles go first, with the request that then succeeds for the first allowed role. */
async function collectOutcomes(endpoint) {
  const { allowedRoles, createRequest, isRepeatable, send } = endpoint;
  const deniedRoles = EVERYONE.filter(role => !allowedRoles.includes(role));
  const firstRequest = await createRequest(UID_BY_ROLE[allowedRoles[0]]);
  const outcomes = {};
  for (const role of [...deniedRoles, ...allowedRoles]) {
    const uid = UID_BY_ROLE[role];
    const needsOwnRequest = !isRepeatable && allowedRoles.indexOf(role) > 0;
    const request = needsOwnRequest ? await createRequest(uid) : firstRequest;
    outcomes[role] = describeOutcome(endpoint, await send(uid, request));
  }
  await endpoint.cleanUp?.();
  return outcomes;
}

test('every callable and route has an entry', () => {
  const titles = endpoints.map(endpoint => endpoint.title);
  const names = [
    ...CALLABLE_NAMES,
    ...ROUTES.map(({ method, path }) => `${method} ${path}`),
  ];

  expect(names.filter(name => !titles.includes(name))).toEqual([]);
});

test.each(endpoints)('$title admits its roles alone', async endpoint => {
  const expectedOutcomes = EVERYONE.map(role => [
    role,
    endpoint.allowedRoles.includes(role) ? 'allowed' : 'refused',
  ]);

  expect(await collectOutcomes(endpoint)).toEqual(
    Object.fromEntries(expectedOutcomes),
  );
});

describe('an endpoint that needs no sign-in', () => {
  const publicEndpoints = endpoints.filter(endpoint =>
    endpoint.allowedRoles.includes('signedOut'),
  );

  async function exhaustRateLimits() {
    const counters = await server.firestore.collection('rateLimits').get();
    await Promise.all(
      counters.docs.map(counter => counter.ref.update({ usage: 1_000_000 })),
    );
  }

  beforeEach(() => server.deleteCollection('rateLimits'));
  afterAll(() => server.deleteCollection('rateLimits'));

  test.each(publicEndpoints)(
    '$title is rate-limited',
    async ({ createRequest, send }) => {
      const request = await createRequest(null);
      await send(null, request);
      await exhaustRateLimits();

      expect(await send(null, request)).toBe('rate-limited');
    },
  );
});

describe.each(CALLABLE_NAMES)('%s', name => {
  test.each([
    ['an oversized request', { padding: 'x'.repeat(MAX_REQUEST_BYTES) }],
    [
      'a deeply nested request',
      JSON.parse(`${'['.repeat(20_000)}${']'.repeat(20_000)}`),
    ],
  ])('refuses %s', async (_title, request) => {
    await expect(
      server.callAs(UID_BY_ROLE.stranger, name, request),
    ).rejects.toMatchObject({ code: 'limit-exceeded' });
  });
});
