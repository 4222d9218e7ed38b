// The signature detects an altered record. Its key is on the same device, so it is no defense
// against someone who controls that device.
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { timestampSchema } from '../storage/fieldSchemas.js';
import { ENTITLEMENT_KEY, SIGNING_SECRET_KEY } from '../storage/secureKeys.js';

const serializedEntitlementSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    premium: v.boolean(),
    purchaseRef: v.string(),
    grantedAt: timestampSchema,
    signature: v.string(),
  }),
);

function computeSignature({ premium, purchaseRef, grantedAt }, secret) {
  const message = JSON.stringify([premium, purchaseRef, grantedAt]);
  return bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(message)));
}

export async function writeEntitlement({ secureStorage, crypto, clock }, purchaseRef) {
  const secret = (await secureStorage.getItem(SIGNING_SECRET_KEY)) ?? crypto.createId();
  const fields = { premium: true, purchaseRef, grantedAt: clock.getCurrentInstant().toISOString() };
  const entitlement = { ...fields, signature: computeSignature(fields, secret) };
  await secureStorage.setItem(SIGNING_SECRET_KEY, secret);
  await secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

/** Returns false when the entitlement is missing, malformed or altered. */
export async function hasValidEntitlement({ secureStorage }) {
  const secret = await secureStorage.getItem(SIGNING_SECRET_KEY);
  const result = v.safeParse(
    serializedEntitlementSchema,
    await secureStorage.getItem(ENTITLEMENT_KEY),
  );
  if (secret === null || !result.success) {
    return false;
  }
  return (
    result.output.premium && result.output.signature === computeSignature(result.output, secret)
  );
}
