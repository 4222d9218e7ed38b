import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../errors/UserFacingError.js';

export const SPEECH_RATES = { normal: 1, slow: 0.7 };

/** The `speech` service queues utterances. In this player, each `{ text, rate }` replaces the last. */
export function createSpeechPlayer(speech) {
  const store = createStore(() => null);

  async function playUtterance(utterance) {
    const isCurrent = () => store.getState() === utterance;
    store.setState(utterance, true);
    try {
      await speech.stopSpeaking();
      if (isCurrent()) {
        await speech.speakText(utterance.text, { rate: utterance.rate });
      }
    } catch (cause) {
      throw new UserFacingError(`Failed to speak text of length=${utterance.text.length}`, {
        messageKey: 'civics.speech.failed',
        cause,
      });
    } finally {
      if (isCurrent()) {
        store.setState(null, true);
      }
    }
  }

  async function stopPlayback() {
    if (store.getState() !== null) {
      store.setState(null, true);
      await speech.stopSpeaking();
    }
  }

  return {
    /** A zustand store of the current utterance, or null. */
    store,
    playUtterance,
    stopPlayback,
  };
}
