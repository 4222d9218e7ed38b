// A sealed value is an AES-256-GCM nonce (12 bytes), the ciphertext and the tag (16 bytes).
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

export const crypto = {
  createId: () => randomUUID(),

  // The library's `getRandomBytes` uses `Math.random` in a development build.
  createRandomBytes: (length) => getRandomValues(new Uint8Array(length)),

  /** Returns a sealed value with a random nonce. */
  async encryptBytes(plaintext, { key, additionalData }) {
    const encryptionKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, encryptionKey, { additionalData });
    return sealedData.combined();
  },

  /** Rejects unless `sealedBytes`, `key` and `additionalData` are those of the encryption. */
  async decryptBytes(sealedBytes, { key, additionalData }) {
    const encryptionKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(sealedBytes);
    const plaintext = await aesDecryptAsync(sealedData, encryptionKey, { additionalData });
    // Android 9 and earlier append 16 zero bytes.
    return plaintext.slice(0, sealedBytes.length - sealedData.ivSize - sealedData.tagSize);
  },
};
