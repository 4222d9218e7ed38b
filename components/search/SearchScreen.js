import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSearchResults } from '../../hooks/search/useSearchResults.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { SearchGroupHeader } from './SearchGroupHeader.js';
import { SearchHeader } from './SearchHeader.js';
import { SearchResultCard } from './SearchResultCard.js';

// A long group would otherwise push the following groups out of reach.
const COLLAPSED_ROW_COUNT = 4;

function ShowMoreButton({ section, onPress }) {
  const { t } = useTranslation();
  const count = section.entries.length - section.data.length;
  if (count === 0) {
    return null;
  }
  return (
    <Button
      variant="link"
      icon="chevron-down"
      title={t('search.showMore', { count })}
      label={t('search.showMoreNamed', { count, name: t(`search.groups.${section.collection}`) })}
      onPress={onPress}
    />
  );
}

function SearchEmptyView({ hasQuery }) {
  const { t } = useTranslation();
  return hasQuery ? (
    <EmptyView
      icon="search"
      tone="neutral"
      title={t('search.empty.title')}
      message={t('search.empty.message')}
    />
  ) : (
    <EmptyView icon="search" title={t('search.start.title')} message={t('search.start.message')} />
  );
}

export function SearchScreen() {
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [expandedCollections, setExpandedCollections] = useState([]);
  const deferredQuery = useDeferredValue(query);
  const { terms, groups } = useSearchResults(deferredQuery);
  const sections = groups.map(({ collection, entries }) => ({
    key: collection,
    collection,
    entries,
    data: expandedCollections.includes(collection)
      ? entries
      : entries.slice(0, COLLAPSED_ROW_COUNT),
  }));

  function changeQuery(text) {
    setQuery(text);
    setExpandedCollections([]);
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ListScreen
      ref={listRef}
      ListComponent={SectionList}
      header={<SearchHeader query={query} onChangeQuery={changeQuery} />}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyExtractor={(entry) => entry.record.id}
      renderItem={({ item }) => <SearchResultCard entry={item} terms={terms} />}
      renderSectionHeader={({ section }) => (
        <SearchGroupHeader collection={section.collection} count={section.entries.length} />
      )}
      renderSectionFooter={({ section }) => (
        <ShowMoreButton
          section={section}
          onPress={() => setExpandedCollections([...expandedCollections, section.collection])}
        />
      )}
      ListEmptyComponent={<SearchEmptyView hasQuery={deferredQuery.trim() !== ''} />}
    />
  );
}
