import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { sortCases } from '../../lib/cases/caseLists.js';
import { AddCaseButton } from '../cases/AddCaseButton.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { CasePrepCardsLink } from './CasePrepCardsLink.js';

export function PrepCaseList() {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const cases = sortCases(useAllRecords('cases'));
  const subtitle = cases.length > 0 && t('cases.select.placeholder');

  return (
    <ListScreen
      header={<StackHeader title={t('prepCards.title')} subtitle={subtitle} />}
      data={cases}
      renderItem={({ item }) => (
        <CasePrepCardsLink
          caseId={item.id}
          title={maskText(item.title)}
          badge={<SampleBadge record={item} />}
        />
      )}
      ListEmptyComponent={
        <EmptyView icon="folder" title={t('cases.empty.title')} message={t('prepCards.noCases')}>
          <AddCaseButton />
        </EmptyView>
      }
    />
  );
}
