import http from 'node:http';
import net from 'node:net';
import XMLHttpRequest from 'xhr2';
import { createChannelTracker } from '../../../dev/emulators/firestoreChannels';

const realFetch = global.fetch;
const droppedCallableNames = new Set();
const releasesByCallableName = new Map();
// A connection of its own for each request, since keep-alive sockets cause ECONNRESET.
const channelTracker = createChannelTracker(
  url =>
    new Promise((resolve, reject) =>
      http
        .get(url, { agent: false }, response => resolve(response.resume()))
        .on('error', reject),
    ),
);
let isConnected = true;

export const endFirestoreChannels = channelTracker.endChannels;

export function setConnected(nextIsConnected) {
  isConnected = nextIsConnected;
}

/** The server handles the next call of `callableName`, but the app never gets the response. */
export function dropNextResponse(callableName) {
  droppedCallableNames.add(callableName);
}

/** Delays the next call of `callableName` until the returned function is called. */
export function holdNextRequest(callableName) {
  let releaseRequest;
  releasesByCallableName.set(
    callableName,
    new Promise(resolve => (releaseRequest = resolve)),
  );
  return releaseRequest;
}

export function resetNetwork() {
  isConnected = true;
  droppedCallableNames.clear();
  releasesByCallableName.clear();
}

async function fetchIfConnected(url, options) {
  if (!isConnected) {
    throw new TypeError('Network request failed');
  }
  const callableName = String(url).split('/').at(-1);
  const release = releasesByCallableName.get(callableName);
  releasesByCallableName.delete(callableName);
  await release;
  const response = await realFetch(url, options);
  if (droppedCallableNames.delete(callableName)) {
    throw new TypeError('Network request failed');
  }
  return response;
}

class QuietRequest extends XMLHttpRequest {
  open(method, url, ...parameters) {
    channelTracker.recordRequest(url);
    super.open(method, url, ...parameters);
  }

  // Firestore passes an empty string as the body of a GET, which xhr2 warns about.
  send(body) {
    super.send(body || undefined);
  }
}

/** Routes the app's `fetch` and `XMLHttpRequest` through the switch that `setConnected` sets. */
export function installNetwork() {
  // Keep-alive sockets cause ECONNRESET with the Firestore emulator.
  const httpAgent = new http.Agent({ keepAlive: false });
  httpAgent.createConnection = (options, onError) =>
    isConnected
      ? net.createConnection(options)
      : onError(new Error('Network request failed'));
  XMLHttpRequest.nodejsSet({ httpAgent });
  global.XMLHttpRequest = QuietRequest;
  global.fetch = fetchIfConnected;
}
