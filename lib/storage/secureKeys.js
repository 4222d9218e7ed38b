export const APP_LOCK_KEY = 'appLock';
export const RECOVERY_CODE_KEY = 'recoveryCode';
export const ENTITLEMENT_KEY = 'entitlement';
export const SIGNING_SECRET_KEY = 'entitlementSecret';

export const SECURE_KEYS = [RECOVERY_CODE_KEY, APP_LOCK_KEY, ENTITLEMENT_KEY, SIGNING_SECRET_KEY];
