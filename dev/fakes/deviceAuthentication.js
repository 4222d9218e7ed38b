/**
 * `outcome` is `success`, `failure`, `notEnrolled` or `pending`. A pending prompt stays open until
 * the next call of `setOutcome`.
 */
export function createFakeDeviceAuthentication({ outcome: initialOutcome = 'success' } = {}) {
  const promptMessages = [];
  let outcome = initialOutcome;
  let closePrompt = null;

  return {
    promptMessages,
    isEnrolled: async () => outcome !== 'notEnrolled',

    async authenticateUser(promptMessage) {
      promptMessages.push(promptMessage);
      // Android cancels a concurrent call.
      if (closePrompt !== null) {
        return false;
      }
      if (outcome === 'pending') {
        await new Promise((resolve) => {
          closePrompt = resolve;
        });
      }
      return outcome === 'success';
    },

    setOutcome(value) {
      outcome = value;
      closePrompt?.();
      closePrompt = null;
    },
  };
}
