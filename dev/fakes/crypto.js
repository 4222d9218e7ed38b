import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function createFakeCrypto() {
  return {
    createId: () => randomUUID(),
    createRandomBytes: (length) => new Uint8Array(randomBytes(length)),

    async encryptBytes(plaintext, { key, additionalData }) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(additionalData);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return new Uint8Array(Buffer.concat(parts));
    },

    async decryptBytes(sealedBytes, { key, additionalData }) {
      const nonce = sealedBytes.subarray(0, NONCE_BYTES);
      const ciphertext = sealedBytes.subarray(NONCE_BYTES, -TAG_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(additionalData)
        .setAuthTag(sealedBytes.subarray(-TAG_BYTES));
      return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
    },
  };
}
