import { useTranslation } from 'react-i18next';
import { UserFacingError } from '../lib/errors/UserFacingError.js';
import { useServices } from '../providers/ServicesContext.js';
import { useToast } from './useToast.js';

/** Returns `reportError(error)`, which shows the error to the user and logs its technical cause. */
export function useErrorReporter() {
  const { t } = useTranslation();
  const { logger } = useServices();
  const showToast = useToast();

  return (error) => {
    if (!(error instanceof UserFacingError)) {
      logger.logError(error);
      showToast({ message: t('errors.unexpected'), tone: 'danger' });
      return;
    }
    if (error.cause !== undefined) {
      logger.logError(error.cause);
    }
    showToast({ message: t(error.messageKey, error.messageValues), tone: 'danger' });
  };
}
