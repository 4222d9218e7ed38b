// Android's TextToSpeech.getMaxSpeechInputLength().
const MAX_TEXT_LENGTH = 4000;

/** As on a device, an utterance stays queued until it is stopped, or a test finishes or fails it. */
export function createFakeSpeech() {
  const queue = [];

  function finishUtterances() {
    queue.splice(0).forEach(({ resolve }) => resolve());
  }

  return {
    async speakText(text, { rate }) {
      if (text.length > MAX_TEXT_LENGTH) {
        throw new Error(`text.length=${text.length} exceeds ${MAX_TEXT_LENGTH}`);
      }
      await new Promise((resolve, reject) => queue.push({ text, rate, resolve, reject }));
    },

    stopSpeaking: async () => finishUtterances(),
    listQueuedUtterances: () => queue.map(({ text, rate }) => ({ text, rate })),
    finishUtterances,

    failUtterances() {
      queue.splice(0).forEach(({ reject }) => reject(new Error('Speech synthesis failed')));
    },
  };
}
