import {
  applicationSchema,
  createQrKey,
  documentSchema,
  signQrCode,
  type Application,
  type IssuedDocument,
} from '@arzi/domain';
import type { Commands } from '../commands';

type ApplicationOptions = Parameters<Commands['createApplication']>[0];

/** Runs the due jobs, and returns the application's document for `purpose`. */
export async function readIssuedDocument(
  commands: Commands,
  applicationId: string,
  purpose: keyof Application['documentIds'] = 'output',
): Promise<IssuedDocument> {
  await commands.runJobs();
  const { documentIds } = applicationSchema.parse(
    await commands.readDocument(`applications/${applicationId}`),
  );
  return documentSchema.parse(
    await commands.readDocument(`documents/${documentIds[purpose]}`),
  );
}

/** Takes a sample application to its approval, and returns its output. */
export async function issueSampleDocument(
  commands: Commands,
  options: ApplicationOptions,
): Promise<IssuedDocument> {
  const { id } = await commands.createApplication({
    ...options,
    until: 'decided',
  });
  return readIssuedDocument(commands, id);
}

/** The document's code with another year in its application number. */
export function alterQrContent({ qrPayload }: IssuedDocument): string {
  return qrPayload.replace(/(?<=\/v\/)[\w-]+/, payload => {
    const json = Buffer.from(payload, 'base64url').toString();
    return Buffer.from(json.replace(/-\d{4}-/, '-1999-')).toString('base64url');
  });
}

/** A well-formed code for the document, signed with a key that its tenant never published. */
export function forgeQrContent(document: IssuedDocument): string {
  const [baseUrl = ''] = document.url.split('/d/');
  const claims = { ...document, documentId: document.id, fields: [] };
  const key = createQrKey(new Uint8Array(32).fill(7));
  return signQrCode(baseUrl, claims, key).content;
}
