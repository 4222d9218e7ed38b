import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { crypto } from '../../services/crypto.js';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  AESEncryptionKey: { import: async (keyBytes) => ({ keyBytes }) },
  AESSealedData: { fromCombined: (sealedBytes) => ({ sealedBytes, ivSize: 12, tagSize: 16 }) },
  getRandomValues: (bytes) => bytes.fill(7),
}));

const PLAINTEXT = Uint8Array.of(1, 2, 0);
const SEALED_BYTES = new Uint8Array(12 + PLAINTEXT.length + 16);
const OPTIONS = { key: new Uint8Array(32), additionalData: Uint8Array.of(9) };
const EXPECTED_ARGUMENTS = [{ keyBytes: OPTIONS.key }, { additionalData: OPTIONS.additionalData }];

test('random bytes come from getRandomValues', () => {
  expect(crypto.createRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

test('encryption authenticates the additional data and leaves the nonce to the library', async () => {
  aesEncryptAsync.mockResolvedValue({ combined: async () => SEALED_BYTES });

  expect(await crypto.encryptBytes(PLAINTEXT, OPTIONS)).toBe(SEALED_BYTES);
  expect(aesEncryptAsync).toHaveBeenLastCalledWith(PLAINTEXT, ...EXPECTED_ARGUMENTS);
});

test('decryption authenticates the additional data', async () => {
  aesDecryptAsync.mockResolvedValue(PLAINTEXT);

  await crypto.decryptBytes(SEALED_BYTES, OPTIONS);

  expect(aesDecryptAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ sealedBytes: SEALED_BYTES }),
    ...EXPECTED_ARGUMENTS,
  );
});

test('the zero bytes that Android 9 appends to a plaintext are removed', async () => {
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(...PLAINTEXT, ...new Uint8Array(16)));

  expect(await crypto.decryptBytes(SEALED_BYTES, OPTIONS)).toEqual(PLAINTEXT);
});
