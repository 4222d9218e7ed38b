import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createFakeSpeech } from '../../../dev/fakes/speech.js';
import { createSpeechPlayer } from '../../../lib/civics/speechPlayer.js';

test('of two utterances started together, only the second is spoken', async () => {
  const speech = createFakeSpeech();
  const player = createSpeechPlayer(speech);

  player.playUtterance({ text: 'First', rate: 1 });
  player.playUtterance({ text: 'Second', rate: 1 });
  await setImmediate();

  assert.deepEqual(speech.listQueuedUtterances(), [{ text: 'Second', rate: 1 }]);
});

test('an utterance that is stopped before it starts is not spoken', async () => {
  const speech = createFakeSpeech();
  const player = createSpeechPlayer(speech);

  player.playUtterance({ text: 'First', rate: 1 });
  player.stopPlayback();
  await setImmediate();

  assert.deepEqual(speech.listQueuedUtterances(), []);
});

test('the player has no current utterance after speech ends', async () => {
  const speech = createFakeSpeech();
  const player = createSpeechPlayer(speech);
  const playback = player.playUtterance({ text: 'First', rate: 1 });
  await setImmediate();

  speech.finishUtterances();
  await playback;

  assert.equal(player.store.getState(), null);
});
