export function createFakeSpeech() {
  const utterances = [];
  return {
    utterances,
    async speakText(text, { rate }) {
      utterances.push({ text, rate });
    },
    stopSpeaking: async () => undefined,
  };
}
