import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { createSpeechPlayer } from '../../lib/civics/speechPlayer.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';

/**
 * Returns `{ currentUtterance, playUtterance, stopPlayback }`. Speech stops when the caller unmounts,
 * its screen loses focus, or the app moves to the background.
 */
export function useSpeech() {
  const { appState, logger, speech } = useServices();
  const reportError = useErrorReporter();
  const [player] = useState(() => createSpeechPlayer(speech));
  const currentUtterance = useStore(player.store);

  useFocusEffect(
    useCallback(() => {
      const stopPlayback = () => player.stopPlayback().catch(logger.logError);
      const unsubscribe = appState.subscribeToStatus((status) => {
        if (status === 'background') {
          stopPlayback();
        }
      });
      return () => {
        unsubscribe();
        stopPlayback();
      };
    }, [appState, logger, player]),
  );

  return {
    currentUtterance,
    playUtterance: (utterance) => player.playUtterance(utterance).catch(reportError),
    stopPlayback: () => player.stopPlayback().catch(reportError),
  };
}
