export const APP_LOCK_KEY = 'appLock';
export const RECOVERY_CODE_KEY = 'recoveryCode';
export const ENTITLEMENT_KEY = 'entitlement';
export const SIGNING_SECRET_KEY = 'entitlementSecret';
