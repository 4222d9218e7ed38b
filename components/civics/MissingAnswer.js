import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getLookupPage } from '../../lib/civics/variableAnswers.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { LookupButton } from './LookupButton.js';

/** Says where to find a variable answer that the learner has not provided. */
export function MissingAnswer({ answerType }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openForm = () => router.navigate('/civics/officials');

  if (answerType === 'stateCapital') {
    return (
      <Card>
        <Text>{t('civics.card.missingCapital')}</Text>
        <Button
          variant="secondary"
          icon="map-pin"
          title={t('civics.card.chooseJurisdiction')}
          onPress={openForm}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Text>{t('civics.card.missingOfficial', getLookupPage(answerType))}</Text>
      <LookupButton answerType={answerType} />
      <Button
        variant="secondary"
        icon="edit-2"
        title={t('civics.card.addAnswer')}
        onPress={openForm}
      />
    </Card>
  );
}
