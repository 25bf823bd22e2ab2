import type { Firestore } from 'firebase-admin/firestore';
import type {
  ESignProvider,
  ESignSessionRequest,
  ESignStatus,
} from '../../functions/src/providers/eSign';
import { PORTS } from '../emulators/ports';
import { getFunctionUrl } from '../emulators/settings';
import { requireAvailable } from './fakeState';

export interface FakeESignSession extends ESignSessionRequest {
  status: ESignStatus;
}

export function getFakeESignSession(firestore: Firestore, reference: string) {
  return firestore.collection('devESignSessions').doc(reference);
}

export function createFakeESign(firestore: Firestore): ESignProvider {
  return {
    async startSession(request, reference) {
      await requireAvailable(firestore, 'eSign');
      const session: FakeESignSession = { ...request, status: 'started' };
      await getFakeESignSession(firestore, reference).set(session);
      const pageUrl = `${getFunctionUrl(PORTS, 'eSignSandbox')}?reference=${reference}`;
      return { reference, pageUrl };
    },
    async getStatus(reference) {
      await requireAvailable(firestore, 'eSign');
      const snapshot = await getFakeESignSession(firestore, reference).get();
      return snapshot.get('status');
    },
  };
}
