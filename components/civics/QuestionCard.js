import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { useSpeech } from '../../hooks/civics/useSpeech.js';
import { SPEECH_RATES } from '../../lib/civics/speechPlayer.js';
import { formatSpokenText } from '../../lib/civics/spokenText.js';
import { REDUCED_MAX_FONT_SCALE } from '../../lib/design/metrics.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { IconBox } from '../ui/IconBox.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { AcceptedAnswers } from './AcceptedAnswers.js';
import { SpeechButtons } from './SpeechButtons.js';

function ListeningPrompt({ onShowText }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.prompt}>
      <IconBox name="headphones" isLarge />
      <Text role="heading" variant="section" style={layoutStyles.centeredText}>
        {t('civics.card.listenPrompt')}
      </Text>
      <Text tone="muted" style={layoutStyles.centeredText}>
        {t('civics.card.soundHint')}
      </Text>
      <Button variant="link" title={t('civics.card.showQuestion')} onPress={onShowText} />
    </Column>
  );
}

function QuestionText({ question, isCompact }) {
  const { t } = useTranslation();
  const { id, category } = question;
  return (
    <Column gap="xs">
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {joinDetails([t('civics.card.number', { id }), t(`civics.categories.${category}`)])}
      </Text>
      <Text
        role="heading"
        variant={isCompact ? 'section' : 'title'}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {question.question}
      </Text>
    </Column>
  );
}

/** The question of every practice mode and, once `isRevealed`, its answers. Key it by question. */
export function QuestionCard({ question, isRevealed, isListeningOnly, onAnswersLayout }) {
  const speech = useSpeech();
  const { isAutoSpeechEnabled } = useCivicsSettings();
  const [isTextHidden, setIsTextHidden] = useState(isListeningOnly);
  const spokenText = formatSpokenText(question.question);

  const announceQuestion = useEffectEvent(() => {
    if (isListeningOnly || isAutoSpeechEnabled) {
      speech.playUtterance({ text: spokenText, rate: SPEECH_RATES.normal });
    } else {
      AccessibilityInfo.announceForAccessibility(question.question);
    }
  });
  useEffect(() => announceQuestion(), []);

  return (
    <>
      <Card>
        {isTextHidden && !isRevealed ? (
          <ListeningPrompt onShowText={() => setIsTextHidden(false)} />
        ) : (
          <QuestionText question={question} isCompact={isRevealed} />
        )}
        <SpeechButtons speech={speech} subject="question" text={spokenText} />
      </Card>
      {isRevealed && (
        <View onLayout={onAnswersLayout}>
          <AcceptedAnswers question={question} speech={speech} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { alignItems: 'center' } });
