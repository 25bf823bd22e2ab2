import { getPorts } from './settings';

/** Set by `npm run dev`, whose data is kept. Every other command may erase its emulators' data. */
export const IS_PERSISTENT = process.env.ARZI_PERSISTENT_EMULATORS === 'true';
const SCRATCH_PORT_OFFSET = 50;

export const PORT_OFFSET =
  Number(process.env.ARZI_PORT_OFFSET ?? 0) +
  (IS_PERSISTENT ? 0 : SCRATCH_PORT_OFFSET);
export const PORTS = getPorts(PORT_OFFSET);
