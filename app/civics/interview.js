import { useState } from 'react';
import { InterviewIntroduction } from '../../components/civics/InterviewIntroduction.js';
import { Quiz } from '../../components/civics/Quiz.js';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';

export default function MockInterviewRoute() {
  const { isInterviewTextHidden } = useCivicsSettings();
  const [isStarted, setIsStarted] = useState(false);
  return isStarted ? (
    <Quiz quizMode="interview" isListeningOnly={isInterviewTextHidden} />
  ) : (
    <InterviewIntroduction onStart={() => setIsStarted(true)} />
  );
}
