import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQuiz } from '../../hooks/civics/useQuiz.js';
import { countMarks, isQuizFinished, summarizeQuiz } from '../../lib/civics/quizzes.js';
import { REDUCED_MAX_FONT_SCALE } from '../../lib/design/metrics.js';
import { Badge } from '../ui/Badge.js';
import { Column, Row } from '../ui/Layout.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { QuestionScreen } from './QuestionScreen.js';
import { ResultScreen } from './ResultScreen.js';
import { UnavailableQuestionsScreen } from './UnavailableQuestionsScreen.js';
import { UndoMarkButton } from './UndoMarkButton.js';

function formatPosition({ quizMode, questions, marks }, t) {
  const key = quizMode === 'interview' ? 'civics.card.openPosition' : 'civics.card.position';
  return t(key, { position: marks.length + 1, total: questions.length });
}

function QuizProgress({ quiz }) {
  const { t } = useTranslation();
  const { correctCount, incorrectCount } = countMarks(quiz);
  const positionText = formatPosition(quiz, t);
  return (
    <Column>
      <ProgressBar label={positionText} value={quiz.marks.length} max={quiz.questions.length} />
      <Row wraps style={styles.counts}>
        <Text variant="secondaryStrong" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {positionText}
        </Text>
        <Row wraps>
          <Badge
            tone="success"
            icon="check"
            text={t('civics.card.correctCount', { count: correctCount })}
          />
          <Badge icon="x" text={t('civics.card.incorrectCount', { count: incorrectCount })} />
        </Row>
      </Row>
    </Column>
  );
}

/** Asks the questions of `quizMode` and then shows the result. `practice` takes `questionIds`. */
export function Quiz({ quizMode, questionIds, isListeningOnly }) {
  const { t } = useTranslation();
  const { quiz, markAnswer, undoLastMark, canUndo, wasUndone } = useQuiz(quizMode, questionIds);
  const title = t(`civics.modes.${quizMode}`);
  const header = (
    <StackHeader title={title}>{canUndo && <UndoMarkButton onPress={undoLastMark} />}</StackHeader>
  );

  if (quiz.questions.length === 0) {
    return <UnavailableQuestionsScreen title={title} />;
  }
  if (isQuizFinished(quiz)) {
    return <ResultScreen header={header} result={summarizeQuiz(quiz)} />;
  }
  const question = quiz.questions[quiz.marks.length];
  return (
    <QuestionScreen
      key={question.id}
      header={header}
      question={question}
      isInitiallyRevealed={wasUndone}
      isListeningOnly={isListeningOnly}
      onMark={markAnswer}
    >
      <QuizProgress quiz={quiz} />
    </QuestionScreen>
  );
}

const styles = StyleSheet.create({ counts: { justifyContent: 'space-between' } });
