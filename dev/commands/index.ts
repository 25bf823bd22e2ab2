import type { Server } from '../../functions/src/core/context';
import { deleteCollection } from './deleteCollection';
import * as identityCommands from './identityCommands';
import * as applicationCommands from './applicationCommands';
import * as paymentCommands from './paymentCommands';
import * as seedCommands from './seedCommands';
import * as serverCommands from './serverCommands';

/** What tests, screenshots and `npm run dev` can ask of a server. Each takes the server first. */
const COMMANDS = {
  ...identityCommands,
  ...applicationCommands,
  ...paymentCommands,
  ...seedCommands,
  ...serverCommands,
  deleteCollection,
};

export type Commands = {
  [Name in keyof typeof COMMANDS]: (typeof COMMANDS)[Name] extends (
    server: Server,
    ...parameters: infer Parameters
  ) => infer Result
    ? (...parameters: Parameters) => Result
    : never;
};

export function bindCommands(server: Server): Commands {
  const entries =
    Object.entries<(server: Server, ...parameters: never[]) => unknown>(
      COMMANDS,
    );
  return Object.fromEntries(
    entries.map(([name, command]) => [name, command.bind(null, server)]),
  ) as Commands;
}
