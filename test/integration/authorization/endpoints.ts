import { ArziError } from '@arzi/domain';
import { createAccountEntries } from './accountEntries';
import { createAdministrationEntries } from './administrationEntries';
import { createApplicationEntries } from './applicationEntries';
import { createPaymentEntries } from './paymentEntries';
import { createReportEntries } from './reportEntries';
import { createRouteEntries } from './routeEntries';

/**
 * The matrix. A callable's key is its name, with words after it for a second kind of request;
 * a route's key is its method and path. An entry has:
 *
 * - `allowedRoles`: every other role must be refused.
 * - `createRequest(uid)`: prepares the data for a request that succeeds for `uid`, and returns the request.
 * - `isRepeatable`: one request serves every allowed role.
 * - `refusalCode`: a refusal other than `permission-denied` and `unauthenticated`.
 * - `getErrorCode(response)`: for a callable that reports a refusal in its response.
 * - `cleanUp()`: undoes what would disturb other entries.
 *
 * Each endpoint gets `send(uid, request)`, which resolves to the error code, or to null for a success.
 */
export function listEndpoints(server, getBaseUrl) {
  async function sendCall(name, entry, uid, request) {
    try {
      const response = await server.callAs(uid, name, request);
      return entry.getErrorCode?.(response) ?? null;
    } catch (error) {
      if (error instanceof ArziError) {
        return error.code;
      }
      throw error;
    }
  }

  async function sendHttpRequest(method, uid, { path, headers, ...options }) {
    const authorization = uid && {
      Authorization: `Bearer ${await server.createIdToken(uid)}`,
    };
    const response = await fetch(getBaseUrl() + path, {
      ...options,
      method,
      headers: { ...headers, ...authorization },
    });
    const body = await response.text();
    return response.status < 400 ? null : JSON.parse(body).error.details.code;
  }

  const callables = Object.entries({
    ...createAccountEntries(server),
    ...createApplicationEntries(server),
    ...createPaymentEntries(server),
    ...createAdministrationEntries(server),
    ...createReportEntries(server),
  }).map(([title, entry]) => ({
    ...entry,
    title,
    send: (uid, request) => sendCall(title.split(' ')[0], entry, uid, request),
  }));
  const routes = Object.entries(createRouteEntries(server)).map(
    ([title, entry]) => ({
      ...entry,
      title,
      send: (uid, request) =>
        sendHttpRequest(title.split(' ')[0], uid, request),
    }),
  );
  return [...callables, ...routes];
}
