import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipBar, RemovableChip } from '../../components/base/Chip';
import { Column } from '../../components/base/Layout';
import { SearchBar } from '../../components/forms/SearchBar';
import { BackButton, HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useRecentSearches } from '../../data/recentSearches';
import { EMPTY_SEARCH_FILTER, listActiveFilters, type SearchFilter } from '../../lib/jobFilter';
import { joinFacts } from '../../lib/text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { FilterSheet } from './FilterSheet';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): React.JSX.Element {
  const [filter, setFilter] = useState<SearchFilter>({ ...EMPTY_SEARCH_FILTER, ...route.params?.filter });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [showsAllJobs, setShowsAllJobs] = useState(route.params !== undefined);
  // The search bar holds its own text, so it is remounted when the keyword is set from elsewhere.
  const [searchBarKey, setSearchBarKey] = useState(0);
  const { addKeyword } = useRecentSearches();
  const activeFilters = listActiveFilters(filter);

  // A keyword that led to a job is remembered even if the return key was never pressed.
  useEffect(() => navigation.addListener('blur', () => addKeyword(filter.keyword ?? '')));

  const updateFilter = (changes: Partial<SearchFilter>): void => setFilter((current) => ({ ...current, ...changes }));
  const replaceFilter = (nextFilter: SearchFilter): void => {
    setFilter(nextFilter);
    setShowsAllJobs(true);
    setIsSheetOpen(false);
    setSearchBarKey(searchBarKey + 1);
  };
  const changeKeyword = (keyword: string): void => {
    updateFilter({ keyword: keyword || null });
    setShowsAllJobs(false);
  };
  // The keyword goes only when it is the last constraint.
  const clearFilters = (): void =>
    replaceFilter({ ...EMPTY_SEARCH_FILTER, keyword: activeFilters.length > 0 ? filter.keyword : null });

  const header = (
    <HeaderBar>
      <BackButton />
      <Column isFlexible style={styles.searchBar}>
        <SearchBar
          key={searchBarKey}
          placeholder="Skill, role or company"
          initialText={filter.keyword ?? ''}
          autoFocus={searchBarKey === 0 && !route.params}
          onSearch={changeKeyword}
          onSubmit={addKeyword}
        />
      </Column>
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <ChipBar>
        <Chip
          icon="options-outline"
          label={joinFacts('Filters', activeFilters.length > 0 && String(activeFilters.length))}
          isSelected={activeFilters.length > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        {activeFilters.map(({ label, removal }) => (
          <RemovableChip key={JSON.stringify(removal)} label={label} onRemove={() => updateFilter(removal)} />
        ))}
      </ChipBar>
      {showsAllJobs || filter.keyword || activeFilters.length > 0 ? (
        <SearchResults filter={filter} onClearFilters={clearFilters} />
      ) : (
        <SearchSuggestions onSearch={(keyword) => replaceFilter({ ...filter, keyword })} />
      )}
      {isSheetOpen && (
        <FilterSheet initialFilter={filter} onApply={replaceFilter} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingRight: spacing.md },
});
