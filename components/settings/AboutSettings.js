import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../../app.json';
import { Disclaimer } from '../launch/Disclaimer.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Sheet } from '../ui/Sheet.js';

export function AboutSettings() {
  const { t } = useTranslation();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);

  return (
    <Section title={t('settings.about')}>
      <ListGroup>
        <ListRow
          icon="info"
          title={t('disclaimer.title')}
          subtitle={t('disclaimer.summary')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <ListRow
          icon="tag"
          title={t('common.appName')}
          subtitle={t('settings.version', { version: appConfig.expo.version })}
        />
      </ListGroup>
      {isDisclaimerOpen && (
        <Sheet title={t('disclaimer.title')} onClose={() => setIsDisclaimerOpen(false)}>
          <Disclaimer />
        </Sheet>
      )}
    </Section>
  );
}
