// A recovery code is a random secret and its checksum in Crockford's Base32. The checksum tells a
// mistyped code from the code of another backup.
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import * as v from 'valibot';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier.js';

const SECRET_BYTES = 18;
const CHECKSUM_BYTES = 2;
const CODE_LENGTH = 32;

// In handwriting, each key resembles its value. No code contains a key.
const CHARACTER_BY_HOMOGLYPH = {
  O: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
  U: 'V',
};

function normalizeCode(text) {
  return [...normalizeIdentifier(text)]
    .map((character) => CHARACTER_BY_HOMOGLYPH[character] ?? character)
    .join('');
}

function encodeSecret(secret) {
  return base32crockford.encode(concatBytes(secret, sha256(secret).slice(0, CHECKSUM_BYTES)));
}

export function decodeSecret(recoveryCode) {
  return base32crockford.decode(recoveryCode).slice(0, SECRET_BYTES);
}

/** Rejecting the codes with a homoglyph leaves 136 of the secret's 144 bits of entropy. */
export function generateRecoveryCode(crypto) {
  let code;
  do {
    code = encodeSecret(crypto.createRandomBytes(SECRET_BYTES));
  } while (normalizeCode(code) !== code);
  return code;
}

/** Returns the four lines of `recoveryCode`, each like "7FCQ-1KHA". */
export function splitIntoLines(recoveryCode) {
  return recoveryCode.match(/.{8}/g).map((line) => `${line.slice(0, 4)}-${line.slice(4)}`);
}

/** Outputs the code as `generateRecoveryCode` returned it. */
export const recoveryCodeSchema = v.config(
  v.pipe(
    v.string(),
    v.transform(normalizeCode),
    v.regex(/^[0-9A-Z]*$/, 'backup.code.invalidCharacter'),
    v.length(CODE_LENGTH, `backup.code.invalidLength:${CODE_LENGTH}`),
    v.check((code) => encodeSecret(decodeSecret(code)) === code, 'backup.code.mistyped'),
  ),
  { abortPipeEarly: true },
);

export const recoveryCodeFormSchema = v.object({ recoveryCode: recoveryCodeSchema });
