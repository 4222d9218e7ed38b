import { useServices } from '../providers/ServicesContext.js';

/** Returns `playSelectionFeedback()`. A haptics failure is logged, and does not stop the action. */
export function useSelectionFeedback() {
  const { haptics, logger } = useServices();
  return () => haptics.playSelectionFeedback().catch(logger.logError);
}
