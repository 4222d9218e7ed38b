// A recovery code is 144 random bits and a 16-bit checksum in Crockford's Base32, which has no
// I, L, O or U. The checksum tells a mistyped code from the code of another backup.
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import * as v from 'valibot';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier.js';

const SECRET_BYTES = 18;
const CHECKSUM_BYTES = 2;
const CODE_LENGTH = 32;

function encodeSecret(secret) {
  return base32crockford.encode(concatBytes(secret, sha256(secret).slice(0, CHECKSUM_BYTES)));
}

export function decodeSecret(recoveryCode) {
  return base32crockford.decode(recoveryCode).slice(0, SECRET_BYTES);
}

export function generateRecoveryCode(crypto) {
  return encodeSecret(crypto.createRandomBytes(SECRET_BYTES));
}

export function splitIntoGroups(recoveryCode) {
  return recoveryCode.match(/.{4}/g);
}

function normalizeTypedCode(text) {
  return normalizeIdentifier(text).replace(/O/g, '0').replace(/[IL]/g, '1').replace(/U/g, 'V');
}

/** Outputs the code as `generateRecoveryCode` returned it. */
export const recoveryCodeSchema = v.config(
  v.pipe(
    v.string(),
    v.transform(normalizeTypedCode),
    v.regex(/^[0-9A-Z]*$/, 'backup.code.invalidCharacter'),
    v.length(CODE_LENGTH, `backup.code.invalidLength:${CODE_LENGTH}`),
    v.check((code) => encodeSecret(decodeSecret(code)) === code, 'backup.code.mistyped'),
  ),
  { abortPipeEarly: true },
);

export const recoveryCodeFormSchema = v.object({ recoveryCode: recoveryCodeSchema });
