import { useTranslation } from 'react-i18next';
import { SourceCredit } from '../../components/civics/SourceCredit.js';
import { TestVersionChoice } from '../../components/civics/TestVersionChoice.js';
import { ListGroup } from '../../components/ui/ListGroup.js';
import { ScrollScreen } from '../../components/ui/ScrollScreen.js';
import { StackHeader } from '../../components/ui/StackHeader.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { useCommit } from '../../hooks/useCommit.js';
import { updateCivicsSettings } from '../../lib/civics/civicsSettings.js';

export default function CivicsSettingsRoute() {
  const { t } = useTranslation();
  const commit = useCommit();
  const settings = useCivicsSettings();

  return (
    <ScrollScreen header={<StackHeader title={t('civics.test.title')} />}>
      <TestVersionChoice />
      <ListGroup>
        <SwitchRow
          title={t('civics.test.senior')}
          subtitle={t('civics.test.seniorHint')}
          value={settings.isSeniorTest}
          onChange={(isSeniorTest) => commit(updateCivicsSettings, { isSeniorTest })}
        />
        <SwitchRow
          title={t('civics.test.autoSpeech')}
          subtitle={t('civics.test.autoSpeechHint')}
          value={settings.isAutoSpeechEnabled}
          onChange={(isAutoSpeechEnabled) => commit(updateCivicsSettings, { isAutoSpeechEnabled })}
        />
      </ListGroup>
      <SourceCredit />
    </ScrollScreen>
  );
}
