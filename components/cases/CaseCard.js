import { useRouter } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useRecord } from '../../hooks/useRecords.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { maskReceiptNumber, maskReferenceNumber } from '../../lib/identifiers/masking.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { Column, layoutStyles, Row } from '../ui/Layout.js';
import { SwipeableCard } from '../ui/SwipeableCard.js';
import { Text } from '../ui/Text.js';
import { CaseStatusBadge } from './CaseStatusBadge.js';
import { DeleteCaseDialog } from './DeleteCaseDialog.js';

export const CaseCard = memo(function CaseCard({ caseRecord }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const router = useRouter();
  const profile = useRecord('profiles', { id: caseRecord.profileId });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { formType, receiptNumber, referenceNumber, status, updatedAt } = caseRecord;
  const title = maskText(caseRecord.title);
  const details = joinDetails([
    profile && maskText(profile.name),
    receiptNumber && maskReceiptNumber(receiptNumber),
    referenceNumber && maskReferenceNumber(referenceNumber),
  ]);

  return (
    <SwipeableCard
      deleteLabel={t('common.deleteNamed', { name: title })}
      onPress={() => router.navigate(getRecordRoute('cases', caseRecord))}
      onDelete={() => setIsConfirmingDelete(true)}
    >
      <Row>
        <Column gap="xs" style={layoutStyles.fill}>
          <Text variant="strong">{title}</Text>
          {details !== '' && (
            <Text variant="secondary" tone="muted">
              {details}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <Row wraps>
        {formType !== '' && <Badge text={maskText(formType)} tone="accent" />}
        <CaseStatusBadge status={status} />
        <SampleBadge record={caseRecord} />
        <Text variant="secondary" tone="muted">
          {t('cases.updated', { date: formatCalendarDate(updatedAt) })}
        </Text>
      </Row>
      {isConfirmingDelete && (
        <DeleteCaseDialog caseRecord={caseRecord} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </SwipeableCard>
  );
});
