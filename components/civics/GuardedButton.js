import { usePressGuard } from '../../hooks/civics/usePressGuard.js';
import { LargeButton } from './LargeButton.js';

/** A `LargeButton` for the footer of a quiz, where each button replaces the previous one. */
export function GuardedButton({ onPress, ...buttonProps }) {
  const guardProps = usePressGuard(onPress);

  return <LargeButton {...buttonProps} {...guardProps} />;
}
