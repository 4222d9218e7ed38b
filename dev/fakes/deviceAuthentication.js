/** `outcome` is `success`, `failure` or `notEnrolled`. */
export function createFakeDeviceAuthentication({ outcome: initialOutcome = 'success' } = {}) {
  const promptMessages = [];
  let outcome = initialOutcome;

  return {
    promptMessages,
    isEnrolled: async () => outcome !== 'notEnrolled',

    async authenticateUser(promptMessage) {
      promptMessages.push(promptMessage);
      return outcome === 'success';
    },

    setOutcome(value) {
      outcome = value;
    },
  };
}
