import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { speech } from '../../services/speech.js';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function startUtterance() {
  const completion = speech.speakText('Name two rights.', { rate: 0.7 });
  return { completion, options: Speech.speak.mock.lastCall[1] };
}

test('English is requested in the form that the platform accepts', () => {
  expect(startUtterance().options.language).toBe(Platform.OS === 'android' ? 'en' : 'en-US');
});

test('the rate is passed to the engine', () => {
  expect(startUtterance().options.rate).toBe(0.7);
});

test('speech does not use the audio session of the app', () => {
  expect(startUtterance().options.useApplicationAudioSession).toBe(false);
});

test.each(['onDone', 'onStopped'])('an utterance resolves at %s', async (callbackName) => {
  const { completion, options } = startUtterance();

  options[callbackName]();

  await expect(completion).resolves.toBeUndefined();
});

test('an utterance rejects with the error of the engine', async () => {
  const { completion, options } = startUtterance();

  options.onError(new Error('No voice'));

  await expect(completion).rejects.toThrow('No voice');
});
