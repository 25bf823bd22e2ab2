import type { Server } from '../../functions/src/core/context';
import type { ESignStatus } from '../../functions/src/providers/eSign';
import { getFakeESignSession } from '../functions/fakeESign';

/** Does what the signer would do on the fake provider's page. */
export async function answerESignPage(
  server: Server,
  pageUrl: string,
  status: ESignStatus,
): Promise<void> {
  const reference = String(new URL(pageUrl).searchParams.get('reference'));
  await getFakeESignSession(server.firestore, reference).update({ status });
}
