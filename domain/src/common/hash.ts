import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';

/** SHA-256 in hex of `content` as JSON, independent of key order. */
export function hashContent(content: object): string {
  return bytesToHex(sha256(utf8ToBytes(stringify(content) ?? '')));
}
