const PURCHASE = { purchaseRef: 'fake-purchase' };

/**
 * `buyStatus` is `purchased`, `cancelled`, `failed` or `pending`. `isOwned` is whether the store
 * account already has the purchase.
 */
export function createFakeBilling({ buyStatus = 'purchased', isOwned = false } = {}) {
  let ownedPurchase = isOwned ? PURCHASE : null;
  return {
    getProduct: async () => ({ priceText: '$9.99' }),
    restore: async () => ownedPurchase,
    async buy() {
      if (buyStatus !== 'purchased') {
        return { status: buyStatus };
      }
      ownedPurchase = PURCHASE;
      return { status: buyStatus, ...PURCHASE };
    },
  };
}
