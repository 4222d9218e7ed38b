import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCivicsTest } from '../../hooks/civics/useCivicsTest.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { TEST_VERSIONS } from '../../lib/civics/civicsSchemas.js';
import { updateCivicsSettings } from '../../lib/civics/civicsSettings.js';
import {
  getTestVersion,
  listNaturalizationCases,
  selectSourceCase,
} from '../../lib/civics/testSelection.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Icon } from '../ui/Icon.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

/** Pressing the row stores `values` in the civics settings. */
function OptionRow({ title, subtitle, badge, values, isSelected }) {
  const commit = useCommit();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      subtitle={subtitle}
      badge={badge}
      accessory={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          size="large"
          tone={isSelected ? 'accent' : 'muted'}
        />
      }
      trailingIcon={null}
      onPress={() => commit(updateCivicsSettings, values)}
    />
  );
}

function CaseOptionRow({ caseRecord, isSelected }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const { id, title, filedDate } = caseRecord;
  const filingText = filedDate
    ? t('civics.test.filedOn', { date: formatCalendarDate(filedDate) })
    : t('civics.test.noFilingDate');
  const testName = t('civics.test.name', { testVersion: getTestVersion(filedDate) });

  return (
    <OptionRow
      title={t('civics.test.fromCase', { title: maskText(title) })}
      subtitle={joinDetails([filingText, testName])}
      badge={<SampleBadge record={caseRecord} />}
      values={{ testVersion: null, sourceCaseId: id }}
      isSelected={isSelected}
    />
  );
}

export function TestVersionChoice() {
  const { t } = useTranslation();
  const civicsTest = useCivicsTest();
  const sourceCase = useRecordsSelector(selectSourceCase);
  const cases = listNaturalizationCases(useAllRecords('cases'));

  return (
    <Section title={t('civics.test.versionQuestion')}>
      <Text tone="muted">{t('civics.test.versionExplanation')}</Text>
      <View role="radiogroup" aria-label={t('civics.test.versionQuestion')}>
        <ListGroup>
          {cases.map((caseRecord) => (
            <CaseOptionRow
              key={caseRecord.id}
              caseRecord={caseRecord}
              isSelected={caseRecord === sourceCase}
            />
          ))}
          {TEST_VERSIONS.map((testVersion) => (
            <OptionRow
              key={testVersion}
              title={t('civics.test.name', { testVersion })}
              subtitle={t(`civics.test.versionHints.${testVersion}`)}
              values={{ testVersion }}
              isSelected={sourceCase === undefined && testVersion === civicsTest.testVersion}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
