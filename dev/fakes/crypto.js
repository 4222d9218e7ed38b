import { randomUUID } from 'node:crypto';

export function createFakeCrypto() {
  return { createId: () => randomUUID() };
}
