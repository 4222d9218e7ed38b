import { useTranslation } from 'react-i18next';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { GuardedButton } from './GuardedButton.js';

function Prompt({ text }) {
  return <Text style={layoutStyles.centeredText}>{text}</Text>;
}

export function RevealControls({ onReveal }) {
  const { t } = useTranslation();
  return (
    <>
      <Prompt text={t('civics.card.answerPrompt')} />
      <GuardedButton title={t('civics.card.showAnswer')} onPress={onReveal} />
    </>
  );
}

export function MarkControls({ onMark }) {
  const { t } = useTranslation();
  return (
    <>
      <Prompt text={t('civics.card.markPrompt')} />
      <Row>
        <GuardedButton
          variant="warning"
          icon="x"
          title={t('civics.card.markIncorrect')}
          style={layoutStyles.fill}
          onPress={() => onMark(false)}
        />
        <GuardedButton
          variant="success"
          icon="check"
          title={t('civics.card.markCorrect')}
          style={layoutStyles.fill}
          onPress={() => onMark(true)}
        />
      </Row>
    </>
  );
}
