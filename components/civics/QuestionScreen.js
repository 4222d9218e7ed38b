import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Screen } from '../ui/Screen.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { MarkControls, RevealControls } from './AnswerControls.js';
import { QuestionCard } from './QuestionCard.js';

const MIN_VISIBLE_ANSWERS_HEIGHT = 240;

/**
 * Asks `question`, reveals its answers, and calls `onMark(isCorrect)`. `children` appear above the
 * question. Key it by question, which resets the revealed state and the scroll position.
 */
export function QuestionScreen({
  header,
  question,
  isInitiallyRevealed,
  isListeningOnly = false,
  onMark,
  children,
}) {
  const pageStyle = usePageStyle();
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);

  // On a small screen or with large text, the answers appear below the viewport.
  function scrollToAnswers({ nativeEvent: { layout } }) {
    const maxVisibleOffset = Math.max(viewportHeight - MIN_VISIBLE_ANSWERS_HEIGHT, 0);
    if (layout.y > maxVisibleOffset) {
      scrollViewRef.current?.scrollTo({ y: layout.y - maxVisibleOffset });
    }
  }

  return (
    <Screen>
      {header}
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[pageStyle, styles.content]}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        {children}
        <QuestionCard
          question={question}
          isRevealed={isRevealed}
          isListeningOnly={isListeningOnly}
          onAnswersLayout={scrollToAnswers}
        />
      </ScrollView>
      <ScreenFooter>
        {isRevealed ? (
          <MarkControls onMark={onMark} />
        ) : (
          <RevealControls onReveal={() => setIsRevealed(true)} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
});
