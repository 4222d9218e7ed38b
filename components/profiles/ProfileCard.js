import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { maskANumber, maskBirthDate } from '../../lib/identifiers/masking.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Avatar } from '../ui/Avatar.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export const ProfileCard = memo(function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const router = useRouter();
  const name = maskText(profile.name);
  const details = joinDetails([
    t(`profiles.relations.${profile.relation}`),
    profile.dob && t('profiles.born', { year: maskBirthDate(profile.dob) }),
    profile.aNumber && maskANumber(profile.aNumber),
  ]);

  return (
    <Card onPress={() => router.navigate(getRecordRoute('profiles', profile))}>
      <Row gap="md">
        <Avatar name={name} />
        <View style={layoutStyles.fill}>
          <Row wraps>
            <Text variant="strong" style={layoutStyles.shrink}>
              {name}
            </Text>
            <SampleBadge record={profile} />
          </Row>
          <Text variant="secondary" tone="muted">
            {details}
          </Text>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
});
