import { act } from '@testing-library/react-native';

/** Sends the app to the background, calls `runInBackground`, and returns to the foreground. */
export async function leaveAndReturn({ appState }, runInBackground) {
  await act(async () => appState.setStatus('background'));
  runInBackground();
  await act(async () => appState.setStatus('active'));
}
