import { useServices } from '../providers/ServicesContext.js';
import { useErrorReporter } from './useErrorReporter.js';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSystemSettings() {
  const { links } = useServices();
  const reportError = useErrorReporter();
  return () => links.openSystemSettings().catch(reportError);
}
