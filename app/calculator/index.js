import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner.js';
import { ListGroup } from '../../components/ui/ListGroup.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { ScrollScreen } from '../../components/ui/ScrollScreen.js';
import { StackHeader } from '../../components/ui/StackHeader.js';
import { Text } from '../../components/ui/Text.js';
import { FILING_RULES } from '../../lib/calculator/filingRules.js';

export default function CalculatorRoute() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ScrollScreen header={<StackHeader title={t('calculator.title')} />}>
      <Text tone="muted">{t('calculator.introduction')}</Text>
      <ListGroup>
        {FILING_RULES.map(({ id, formNumber }) => (
          <ListRow
            key={id}
            title={t(`calculator.rules.${id}.title`)}
            subtitle={t('officialSources.form', { number: formNumber })}
            onPress={() => router.navigate(`/calculator/${id}`)}
          />
        ))}
      </ListGroup>
      <Banner
        title={t('calculator.responseDeadlines.title')}
        message={t('calculator.responseDeadlines.message')}
      />
    </ScrollScreen>
  );
}
