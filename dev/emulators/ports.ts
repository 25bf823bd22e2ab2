import { getPorts } from './settings';

export const PORT_OFFSET = Number(process.env.ARZI_PORT_OFFSET ?? 0);
export const PORTS = getPorts(PORT_OFFSET);
