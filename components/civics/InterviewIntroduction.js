import { useTranslation } from 'react-i18next';
import { useCivicsSettings } from '../../hooks/civics/useCivicsSettings.js';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { useCommit } from '../../hooks/useCommit.js';
import { updateCivicsSettings } from '../../lib/civics/civicsSettings.js';
import { getInterviewRules } from '../../lib/civics/quizzes.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { StackHeader } from '../ui/StackHeader.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { FreeTierBanner } from './FreeTierBanner.js';
import { LargeButton } from './LargeButton.js';

export function InterviewIntroduction({ onStart }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const civicsTest = useCivicsTest();
  const settings = useCivicsSettings();
  const rules = getInterviewRules(civicsTest);

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('civics.modes.interview')}
          subtitle={t('civics.test.name', civicsTest)}
        />
      }
      footer={<LargeButton title={t('civics.interview.start')} onPress={onStart} />}
    >
      <Section title={t('civics.interview.heading')}>
        <ListGroup>
          <ListRow
            icon="message-circle"
            title={t('civics.interview.askRule', rules)}
            subtitle={t('civics.interview.askRuleHint')}
          />
          <ListRow
            icon="check-circle"
            title={t('civics.interview.passRule', rules)}
            subtitle={t('civics.interview.passRuleHint', rules)}
          />
          <ListRow
            icon="clock"
            title={t('civics.interview.paceRule')}
            subtitle={t('civics.interview.paceRuleHint')}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <SwitchRow
          icon="headphones"
          title={t('civics.interview.hideText')}
          subtitle={t('civics.interview.hideTextHint')}
          value={settings.isInterviewTextHidden}
          onChange={(isInterviewTextHidden) =>
            commit(updateCivicsSettings, { isInterviewTextHidden })
          }
        />
      </ListGroup>
      <FreeTierBanner />
    </ScrollScreen>
  );
}
