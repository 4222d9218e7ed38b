/**
 * An error whose cause the user can be told. `message` is for developers; the interface shows the
 * translation of `messageKey`, interpolated with `messageValues`.
 */
export class UserFacingError extends Error {
  constructor(message, { messageKey, messageValues = {}, cause }) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.messageKey = messageKey;
    this.messageValues = messageValues;
  }
}
