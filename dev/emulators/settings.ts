// Shared by Node scripts, the browser preview and the phone, so this file imports nothing.

export const PROJECT_ID = 'demo-arzi';
export const REGION = 'asia-south1';
export const LOOPBACK_HOST = '127.0.0.1';

/** `portOffset` lets several checkouts run side by side; use multiples of 100. */
export function getPorts(portOffset: number) {
  return {
    functions: 15001 + portOffset,
    firestore: 15002 + portOffset,
    firestoreWebSocket: 15003 + portOffset,
    auth: 15004 + portOffset,
    hub: 15005 + portOffset,
    logging: 15006 + portOffset,
    eventarc: 15007 + portOffset,
    tasks: 15008 + portOffset,
    preview: 15010 + portOffset,
    metro: 8081 + portOffset,
  };
}

export type Ports = ReturnType<typeof getPorts>;

export function getFunctionUrl(
  ports: Ports,
  functionName: string,
  host = LOOPBACK_HOST,
): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}/${functionName}`;
}
