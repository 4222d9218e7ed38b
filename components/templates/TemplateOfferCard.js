import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { formatLineCounts } from '../../lib/templates/templateLines.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { TemplateLineList } from './TemplateLineList.js';
import { TemplateNotice } from './TemplateNotice.js';

/** Offers `template` for a new case. `offer` is the result of `useTemplateOffer`. */
export function TemplateOfferCard({ template, offer }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { lines, acceptedLines, isAccepted, setIsAccepted, toggleLine } = offer;

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t('templates.offer.title', { formNumber: template.formNumber })}
        subtitle={formatLineCounts(acceptedLines, t) || t('templates.offer.declined')}
        value={isAccepted}
        onChange={setIsAccepted}
      />
      {isAccepted && (
        <>
          <TemplateNotice template={template} />
          <Button
            variant="link"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            title={t(isExpanded ? 'templates.offer.hidePreview' : 'templates.offer.showPreview')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
      {isAccepted && isExpanded && (
        <Column gap="lg" style={styles.preview}>
          <TemplateLineList lines={lines} selectedLines={acceptedLines} onToggleLine={toggleLine} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.xs },
  preview: { paddingBottom: SPACE.md },
});
