import { act, screen } from '@testing-library/react-native';
import { PRESS_GUARD_DURATION_MS } from '../../hooks/civics/usePressGuard.js';
import { pressButton } from './userActions.js';

export function waitForPressGuard() {
  return act(async () => jest.advanceTimersByTime(PRESS_GUARD_DURATION_MS));
}

export async function pressGuardedButton(name) {
  await waitForPressGuard();
  await pressButton(name);
}

export function getCurrentQuestionId() {
  const caption = screen.getByText(/^No\. \d+ · /).props.children;
  return Number(caption.match(/\d+/)[0]);
}

/** Answers `count` questions with the button `markName`, and returns their ids. */
export async function markQuestions(markName, count = 1) {
  const ids = [];
  while (ids.length < count) {
    await pressGuardedButton('Show answer');
    ids.push(getCurrentQuestionId());
    await pressGuardedButton(markName);
  }
  return ids;
}
