import { useServices } from '../providers/ServicesContext.js';
import { useErrorReporter } from './useErrorReporter.js';

/** Returns `openUrl(url)`, which opens the system browser. */
export function useOpenUrl() {
  const { links } = useServices();
  const reportError = useErrorReporter();
  return (url) => links.openUrl(url).catch(reportError);
}
