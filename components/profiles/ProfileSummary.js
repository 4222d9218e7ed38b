import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { maskANumber } from '../../lib/identifiers/masking.js';
import { MaskedValue } from '../identifiers/MaskedValue.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Avatar } from '../ui/Avatar.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function ProfileSummary({ profile }) {
  const { t } = useTranslation();
  const { name, relation, dob, countryOfBirth, aNumber, notes } = profile;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <View style={layoutStyles.fill}>
          <Text variant="strong">{name}</Text>
          <Row wraps>
            <Text variant="secondary" tone="muted">
              {t(`profiles.relations.${relation}`)}
            </Text>
            <SampleBadge record={profile} />
          </Row>
        </View>
      </Row>
      {dob && <LabeledValue label={t('profiles.fields.dob')} value={formatCalendarDate(dob)} />}
      {countryOfBirth && (
        <LabeledValue label={t('profiles.fields.countryOfBirth')} value={countryOfBirth} />
      )}
      {aNumber && (
        <MaskedValue
          label={t('profiles.fields.aNumber')}
          value={aNumber}
          maskedValue={maskANumber(aNumber)}
        />
      )}
      {notes !== '' && <LabeledValue label={t('profiles.fields.notes')} value={notes} />}
    </Card>
  );
}
