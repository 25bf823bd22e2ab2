import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { ArziError } from '@arzi/domain';
import type { Commands } from '.';
import { PORTS } from '../emulators/ports';
import { getFunctionUrl } from '../emulators/settings';

interface CommandReply {
  result?: unknown;
  error?: Pick<ArziError, 'code' | 'message' | 'details'>;
}

// node:http, because acceptance tests replace the global fetch to take the app offline.
async function runRemoteCommand(
  name: string,
  parameters: unknown[],
): Promise<unknown> {
  const { result, error } = (await new Promise<unknown>((resolve, reject) => {
    const options = {
      method: 'POST',
      agent: false,
      headers: { 'Content-Type': 'application/json' },
    };
    request(getFunctionUrl(PORTS, 'runDevCommand'), options, response =>
      resolve(json(response)),
    )
      .on('error', reject)
      .end(JSON.stringify({ name, parameters }));
  })) as CommandReply;
  if (error) {
    throw new ArziError(error.code, error.message, error.details);
  }
  return result;
}

/** The development commands, run inside the functions emulator. Parameters and results are JSON. */
export const remoteCommands = new Proxy({} as Commands, {
  get:
    (_target, name: string) =>
    (...parameters: unknown[]) =>
      runRemoteCommand(name, parameters),
});
