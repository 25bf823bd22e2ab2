import http from 'node:http';
import XMLHttpRequest from 'xhr2';

// Firestore needs XMLHttpRequest. Keep-alive sockets cause ECONNRESET.
XMLHttpRequest.nodejsSet({ httpAgent: new http.Agent({ keepAlive: false }) });
global.XMLHttpRequest = XMLHttpRequest;
