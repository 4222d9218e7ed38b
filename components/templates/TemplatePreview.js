import difference from 'lodash/difference.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineSelection } from '../../hooks/templates/useLineSelection.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import {
  formatLineCounts,
  listMissingLines,
  listTemplateLines,
} from '../../lib/templates/templateLines.js';
import { addTemplateLines } from '../../lib/templates/templateOperations.js';
import { Button } from '../ui/Button.js';
import { layoutStyles } from '../ui/Layout.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { TemplateLineList } from './TemplateLineList.js';
import { TemplateNotice } from './TemplateNotice.js';

/** Adds the chosen lines of `template` to an existing case. */
export function TemplatePreview({ caseRecord, template }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const goBack = useGoBack();
  const showToast = useToast();
  const milestones = useRecords('milestones', caseRecord.id);
  const checklistItems = useRecords('checklistItems', caseRecord.id);
  const isSubmittedRef = useRef(false);
  const lines = listTemplateLines(template);
  const missingLines = listMissingLines(lines, { milestones, checklistItems });
  const { selectedLines, toggleLine } = useLineSelection(missingLines);
  const lineCounts = formatLineCounts(selectedLines, t);
  const noSelectionMessage = t(
    missingLines.length === 0 ? 'templates.allInCase' : 'templates.noSelection',
  );

  async function addLinesOnce() {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    if (await commit(addTemplateLines, { caseRecord, lines: selectedLines })) {
      showToast({ message: t('templates.added', { lineCounts }) });
      goBack();
    } else {
      isSubmittedRef.current = false;
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title={template.title} subtitle={caseRecord.title} />}
      footer={
        <>
          <Text variant="secondary" tone="muted" style={layoutStyles.centeredText}>
            {lineCounts || noSelectionMessage}
          </Text>
          <Button
            title={t('templates.addToCase')}
            isDisabled={selectedLines.length === 0}
            onPress={addLinesOnce}
          />
        </>
      }
    >
      <TemplateNotice template={template} />
      <TemplateLineList
        lines={lines}
        selectedLines={selectedLines}
        existingLines={difference(lines, missingLines)}
        onToggleLine={toggleLine}
      />
    </ScrollScreen>
  );
}
