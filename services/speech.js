import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android passes `language` to `Locale(language)`, which takes no region, and uses the device's own
// language when the result is unavailable.
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

export const speech = {
  /**
   * Queues `text` after any current utterance, and resolves when it ends or is stopped. The promise
   * never settles on an Android device whose speech engine fails to start.
   */
  speakText: (text, { rate }) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: LANGUAGE,
        rate,
        // The iOS silent switch mutes the app's default audio session, so speech gets its own.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),

  /**
   * Stops the current utterance and empties the queue. Android still speaks an utterance that was
   * queued while its engine was initializing.
   */
  stopSpeaking: () => Speech.stop(),
};
