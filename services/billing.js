/** The `Billing` of a build without a billing library. See docs/billing.md. */
export const unavailableBilling = {
  getProduct: async () => null,
  buy: async () => ({ status: 'failed' }),
  restore: () => Promise.reject(new Error('Cannot restore: this build has no billing adapter')),
};
