import * as Speech from 'expo-speech';

export const speech = {
  /** Resolves when the utterance ends or is stopped. */
  speakText: (text, { rate }) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: 'en-US',
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),

  stopSpeaking: () => Speech.stop(),
};
