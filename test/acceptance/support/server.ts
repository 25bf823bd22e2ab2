import { remoteCommands } from '../../../dev/commands/remoteCommands';

let clockOffsetMs = 0;

export const testClock = { now: () => new Date(Date.now() + clockOffsetMs) };

/** Moves the app's clock and the server's together; both keep running. */
export async function setTime(instant) {
  await remoteCommands.setTime(instant);
  clockOffsetMs = Date.parse(instant) - Date.now();
}

/** Erases the emulators, seeds the catalogue and the logins, and resets the clock. */
export async function resetServer() {
  await remoteCommands.resetData();
  clockOffsetMs = 0;
}
