import { confirmESignContract, startESignContract } from '@arzi/domain';
import type { Server } from '../../functions/src/core/context';
import type { ESignStatus } from '../../functions/src/providers/eSign';
import { getFakeESignSession } from '../functions/fakeESign';
import { callAs } from './serverCommands';

/** Does what the signer would do on the fake provider's page. */
export async function answerESignPage(
  server: Server,
  pageUrl: string,
  status: ESignStatus,
): Promise<void> {
  const reference = String(new URL(pageUrl).searchParams.get('reference'));
  await getFakeESignSession(server.firestore, reference).update({ status });
}

/** Signs `contentHashes` as `uid` through the callables, and returns the signature's id. */
export async function createSignature(
  server: Server,
  { uid, contentHashes }: { uid: string; contentHashes: string[] },
): Promise<string> {
  const { signatureId, pageUrl } = startESignContract.response.parse(
    await callAs(server, uid, startESignContract.name, {
      contentHashes,
      description: 'Sample document',
      language: 'en',
    }),
  );
  await answerESignPage(server, pageUrl, 'signed');
  await callAs(server, uid, confirmESignContract.name, { signatureId });
  return signatureId;
}
