import { utf8ToBytes } from '@noble/hashes/utils.js';
import { exceedsDepth } from '../../common/nesting';
import type { DefinitionProblem } from '../problems';

/** As compact JSON. It fits one callable request and one Firestore document. */
const MAX_DEFINITION_KIBIBYTES = 384;
const MAX_DEFINITION_BYTES = MAX_DEFINITION_KIBIBYTES * 1024;
/** An indented file is larger than its compact JSON. */
const MAX_FILE_LENGTH = 4 * MAX_DEFINITION_BYTES;
const MAX_NESTING_DEPTH = 12;

const SIZE_PROBLEM: DefinitionProblem = {
  code: 'limit-exceeded',
  path: [],
  message: `The definition exceeds the size limit of ${MAX_DEFINITION_KIBIBYTES} KiB`,
};

export function checkTextSize(text: string): DefinitionProblem[] {
  return text.length > MAX_FILE_LENGTH ? [SIZE_PROBLEM] : [];
}

export function checkLimits(input: unknown): DefinitionProblem[] {
  if (exceedsDepth(input, MAX_NESTING_DEPTH)) {
    return [
      {
        code: 'limit-exceeded',
        path: [],
        message: `The definition exceeds the nesting limit of ${MAX_NESTING_DEPTH} levels`,
      },
    ];
  }
  const byteCount = utf8ToBytes(JSON.stringify(input ?? null)).length;
  return byteCount > MAX_DEFINITION_BYTES ? [SIZE_PROBLEM] : [];
}
