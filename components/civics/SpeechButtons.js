import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPEECH_RATES } from '../../lib/civics/speechPlayer.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Layout.js';

function SpeechButton({ speech, text, subject, speed, icon }) {
  const { t } = useTranslation();
  const { currentUtterance, playUtterance, stopPlayback } = speech;
  const rate = SPEECH_RATES[speed];

  if (currentUtterance?.text === text && currentUtterance.rate === rate) {
    return (
      <Button
        variant="secondary"
        icon="stop-circle"
        title={t('civics.speech.stop')}
        style={styles.button}
        onPress={stopPlayback}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon={icon}
      title={t(`civics.speech.titles.${speed}`)}
      label={t(`civics.speech.labels.${subject}.${speed}`)}
      style={styles.button}
      onPress={() => playUtterance({ text, rate })}
    />
  );
}

/** Reads `text` through `speech`, a result of `useSpeech`. `subject` is `question` or `answers`. */
export function SpeechButtons(props) {
  return (
    <Row wraps>
      <SpeechButton {...props} speed="normal" icon="volume-2" />
      <SpeechButton {...props} speed="slow" icon="volume-1" />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
