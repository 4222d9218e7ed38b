import { useTranslation } from 'react-i18next';
import { describeExpiry } from '../../lib/documents/expiry.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Text } from '../ui/Text.js';

/** "Expires in 45 days", "Expired" or "Archived"; nothing for any other document. */
export function ExpiryText({ documentRecord }) {
  const { t } = useTranslation();
  const expiry = describeExpiry(documentRecord, useToday(), t);
  if (expiry === null) {
    return null;
  }
  return (
    <Text variant="badge" tone={expiry.tone}>
      {expiry.text}
    </Text>
  );
}
