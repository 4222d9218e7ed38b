import { UserFacingError } from '../errors/UserFacingError.js';
import { writeEntitlement } from './entitlement.js';

async function storePurchase(services, purchaseRef) {
  try {
    await writeEntitlement(services, purchaseRef);
  } catch (cause) {
    throw new UserFacingError('Failed to write the entitlement of a completed purchase', {
      messageKey: 'premium.errors.notStored',
      cause,
    });
  }
}

function throwBillingError(cause) {
  throw new UserFacingError('billing.buy or billing.restore rejected', {
    messageKey: 'premium.outcomes.failed',
    cause,
  });
}

/** Returns `purchased`, `cancelled`, `failed` or `pending`. */
export async function buyPremium(services) {
  const { status, purchaseRef } = await services.billing.buy().catch(throwBillingError);
  if (status === 'purchased') {
    await storePurchase(services, purchaseRef);
  }
  return status;
}

/** Returns `purchased`, or `notOwned` when the store account has no purchase. */
export async function restorePremium(services) {
  const purchase = await services.billing.restore().catch(throwBillingError);
  if (purchase === null) {
    return 'notOwned';
  }
  await storePurchase(services, purchase.purchaseRef);
  return 'purchased';
}
