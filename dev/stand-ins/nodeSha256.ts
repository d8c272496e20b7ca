import { hash } from 'node:crypto';

export function nodeSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return Promise.resolve(Uint8Array.from(hash('sha256', bytes, 'buffer')).buffer);
}
