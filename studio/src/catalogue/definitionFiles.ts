import type { ServiceDefinition } from '@arzi/domain';
import {
  createDefinitionError,
  parseDefinitionFile,
} from '@arzi/domain/src/authoring';

function decodeText(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createDefinitionError([
      {
        code: 'invalid-json',
        path: [],
        message: 'The file is not UTF-8 text. Save it with the UTF-8 encoding.',
      },
    ]);
  }
}

/** Rejects with `definition-invalid`, whose details list the problems. */
export async function readDefinitionFile(
  file: Blob,
): Promise<ServiceDefinition> {
  return parseDefinitionFile(decodeText(await file.arrayBuffer()));
}

export function downloadDefinition(
  definition: ServiceDefinition,
  fileName = definition.service.slug,
): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([`${JSON.stringify(definition, null, 2)}\n`], {
      type: 'application/json',
    }),
  );
  link.download = `${fileName}.json`;
  link.click();
  URL.revokeObjectURL(link.href);
}
