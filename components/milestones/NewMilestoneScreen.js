import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { getEnteredValues } from '../../lib/milestones/milestoneDefaults.js';
import { listPlannedMilestones } from '../../lib/milestones/milestoneLists.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Section } from '../ui/Section.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { MilestoneForm } from './MilestoneForm.js';
import { PlannedMilestoneRows } from './PlannedMilestoneRows.js';

/**
 * Adds a date to `caseRecord`. It first offers the planned milestones of `initialValues.type`, since
 * a duplicate of a moved interview would leave the old date notifying.
 */
export function NewMilestoneScreen({ caseRecord, initialValues, hasChosenType }) {
  const { t } = useTranslation();
  const { type } = initialValues;
  // As of the first render, so that the milestone that this screen saves is not offered.
  const [milestones] = useState(useRecords('milestones', caseRecord.id));
  const plannedMilestones = listPlannedMilestones(milestones, type);
  const [isChoosing, setIsChoosing] = useState(hasChosenType && plannedMilestones.length > 0);
  const [selection, setSelection] = useState(null);
  const selectMilestone = (milestone, values) =>
    setSelection({ milestone, initialValues: getEnteredValues(values) });

  if (selection) {
    return <MilestoneForm key="selection" caseRecord={caseRecord} {...selection} />;
  }
  if (!isChoosing) {
    return (
      <MilestoneForm
        caseRecord={caseRecord}
        initialValues={initialValues}
        suggestions={milestones.filter((milestone) => milestone.type !== type)}
        onSelectSuggestion={selectMilestone}
      />
    );
  }
  return (
    <ScrollScreen header={<StackHeader title={t('milestones.add')} subtitle={caseRecord.title} />}>
      <Section title={t(`milestones.planned.questions.${type}`)}>
        {plannedMilestones.some(({ date }) => date !== null) && (
          <Text tone="muted">{t('milestones.planned.moveHint')}</Text>
        )}
        <PlannedMilestoneRows
          milestones={plannedMilestones}
          onSelect={(milestone) => selectMilestone(milestone, initialValues)}
        >
          <ListRow
            icon="plus"
            tone="neutral"
            title={t('milestones.planned.other')}
            onPress={() => setIsChoosing(false)}
          />
        </PlannedMilestoneRows>
      </Section>
    </ScrollScreen>
  );
}
