export function createFakeHaptics() {
  let feedbackCount = 0;
  return {
    getFeedbackCount: () => feedbackCount,
    async playSelectionFeedback() {
      feedbackCount += 1;
    },
  };
}
