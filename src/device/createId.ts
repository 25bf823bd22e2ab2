import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const ID_BYTE_COUNT = 16;

export function createId(): string {
  return bytesToHex(randomBytes(ID_BYTE_COUNT));
}
