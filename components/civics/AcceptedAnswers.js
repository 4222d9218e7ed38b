import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { formatSpokenAnswers } from '../../lib/civics/spokenText.js';
import { findTypedAnswer, listAcceptedAnswers } from '../../lib/civics/variableAnswers.js';
import { BORDER_WIDTH, REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { MissingAnswer } from './MissingAnswer.js';
import { SpeechButtons } from './SpeechButtons.js';

function formatInstruction(requiredAnswerCount, answerCount, t) {
  if (requiredAnswerCount > 1) {
    return t(`civics.card.requiredAnswers.${requiredAnswerCount}`);
  }
  return t(answerCount > 1 ? 'civics.card.anyAnswer' : 'civics.card.onlyAnswer');
}

function AnswerList({ answers }) {
  const styles = useStyles();
  if (answers.length === 1) {
    return (
      <Text variant="title" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {answers[0]}
      </Text>
    );
  }
  return (
    <Column>
      {answers.map((answer, index) => (
        <Text key={index} variant="section" style={index > 0 && styles.divider}>
          {answer}
        </Text>
      ))}
    </Column>
  );
}

export function AcceptedAnswers({ question, speech }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useCivicsSettings();
  const answers = listAcceptedAnswers(question, settings);
  const hasOptionalWords = answers.some((answer) => answer.includes('('));
  const hasTypedAnswer = findTypedAnswer(question, settings) !== undefined;

  if (answers.length === 0) {
    return <MissingAnswer answerType={question.variableAnswerType} />;
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="strong" tone="accent">
        {formatInstruction(question.requiredAnswerCount, answers.length, t)}
      </Text>
      <AnswerList answers={answers} />
      {hasOptionalWords && <Text variant="secondary">{t('civics.card.optionalWords')}</Text>}
      {hasTypedAnswer && <Text variant="secondary">{t('civics.card.typedAnswer')}</Text>}
      <SpeechButtons speech={speech} subject="answers" text={formatSpokenAnswers(answers)} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.tint.accent, borderColor: colors.outline.accent },
  divider: {
    paddingTop: SPACE.sm,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.outline.accent,
  },
}));
