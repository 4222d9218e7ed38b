import { useState } from 'react';
import { saveQuizMark } from '../../lib/civics/markOperations.js';
import { addMark, createQuiz, removeLastMark } from '../../lib/civics/quizzes.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useRecords } from '../useRecords.js';
import { useCivicsTest } from './useCivicsTest.js';
import { useUndoableMark } from './useUndoableMark.js';

/** Runs one quiz, whose questions are chosen at mount. It advances only after a mark is stored. */
export function useQuiz(quizMode, questionIds) {
  const { clock } = useServices();
  const { isPremium } = usePremium();
  const civicsTest = useCivicsTest();
  const memoryStates = useRecords('memoryStates');
  const { commitMark, undoMark, canUndo, wasUndone } = useUndoableMark();
  const [quiz, setQuiz] = useState(() => {
    const instant = clock.getCurrentInstant();
    return createQuiz({ quizMode, civicsTest, isPremium, memoryStates, instant, questionIds });
  });

  function markAnswer(isCorrect) {
    const markedQuiz = addMark(quiz, isCorrect);
    commitMark(saveQuizMark, markedQuiz, () => setQuiz(markedQuiz));
  }

  const undoLastMark = () => undoMark(() => setQuiz(removeLastMark(quiz)));

  return { quiz, markAnswer, undoLastMark, canUndo, wasUndone };
}
