import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { useUndoableMark } from '../../hooks/civics/useUndoableMark.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { saveMark } from '../../lib/civics/markOperations.js';
import { REDUCED_MAX_FONT_SCALE } from '../../lib/design/metrics.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { GuardedButton } from './GuardedButton.js';
import { QuestionScreen } from './QuestionScreen.js';
import { UndoMarkButton } from './UndoMarkButton.js';

function CompletionScreen({ header }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScrollScreen
      header={header}
      footer={<GuardedButton title={t('civics.study.backToList')} onPress={goBack} />}
    >
      <EmptyView
        icon="check-circle"
        title={t('civics.study.endTitle')}
        message={t('civics.study.endMessage')}
      />
    </ScrollScreen>
  );
}

function PagingButtons({ index, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <RoundButton
        icon="chevron-left"
        label={t('civics.study.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Button
        variant="secondary"
        title={t('civics.study.next')}
        style={layoutStyles.fill}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

/** Pages through `questions` from `initialIndex`. Marking a question is optional. */
export function StudyPager({ questions, initialIndex }) {
  const { t } = useTranslation();
  const { testVersion } = useCivicsTest();
  const { commitMark, undoMark, canUndo, wasUndone } = useUndoableMark();
  const [index, setIndex] = useState(initialIndex);
  const [markedIndex, setMarkedIndex] = useState(null);

  function markAnswer(isCorrect) {
    commitMark(saveMark, { testVersion, questionId: questions[index].id, isCorrect }, () => {
      setMarkedIndex(index);
      setIndex(index + 1);
    });
  }

  const undoLastMark = () => undoMark(() => setIndex(markedIndex));
  const header = (
    <StackHeader title={t('civics.modes.study')}>
      {canUndo && <UndoMarkButton onPress={undoLastMark} />}
    </StackHeader>
  );

  if (index >= questions.length) {
    return <CompletionScreen header={header} />;
  }
  return (
    <QuestionScreen
      key={index}
      header={header}
      question={questions[index]}
      isInitiallyRevealed={wasUndone && index === markedIndex}
      onMark={markAnswer}
    >
      <Text variant="secondaryStrong" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {t('civics.card.position', { position: index + 1, total: questions.length })}
      </Text>
      <PagingButtons index={index} onChange={setIndex} />
    </QuestionScreen>
  );
}
