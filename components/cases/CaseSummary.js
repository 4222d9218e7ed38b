import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords.js';
import { findForm } from '../../lib/cases/forms.js';
import { formatCalendarDate, formatCountdown } from '../../lib/dates/dateText.js';
import { maskReceiptNumber, maskReferenceNumber } from '../../lib/identifiers/masking.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { NextDateRow } from '../agenda/NextDateRow.js';
import { MaskedValue } from '../identifiers/MaskedValue.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { CaseStatusBadge } from './CaseStatusBadge.js';

export function CaseSummary({ caseRecord }) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useRecord('profiles', { id: caseRecord.profileId });
  const { formType, status, receiptNumber, referenceNumber, filedDate, priorityDate } = caseRecord;
  const form = findForm(formType);

  return (
    <Card>
      <Row wraps>
        {formType !== '' && <Badge text={formType} tone="accent" />}
        <CaseStatusBadge status={status} />
        <SampleBadge record={caseRecord} />
      </Row>
      {form && (
        <Text variant="secondary" tone="muted">
          {form.title}
        </Text>
      )}
      {profile && <LabeledValue label={t('cases.fields.profile')} value={profile.name} />}
      <NextDateRow caseId={caseRecord.id} />
      {filedDate && (
        <LabeledValue
          label={t('cases.fields.filedDate')}
          value={joinDetails([formatCalendarDate(filedDate), formatCountdown(filedDate, today, t)])}
        />
      )}
      {priorityDate && (
        <LabeledValue
          label={t('cases.fields.priorityDate')}
          value={formatCalendarDate(priorityDate)}
        />
      )}
      {receiptNumber && (
        <MaskedValue
          label={t('cases.fields.receiptNumber')}
          value={receiptNumber}
          maskedValue={maskReceiptNumber(receiptNumber)}
        />
      )}
      {referenceNumber && (
        <MaskedValue
          label={t('cases.fields.referenceNumber')}
          value={referenceNumber}
          maskedValue={maskReferenceNumber(referenceNumber)}
        />
      )}
    </Card>
  );
}
