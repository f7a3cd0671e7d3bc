import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/base/AppText';
import { Row } from '../../components/base/Layout';
import { Notice } from '../../components/base/Notice';
import { TextButton } from '../../components/base/TextButton';
import { JobList } from '../../components/jobs/JobList';
import { NoMatchesState } from '../../components/jobs/NoMatchesState';
import { type SortOrder, useJobSearch } from '../../data/jobs';
import { type SearchFilter, toJobFilter } from '../../lib/jobFilter';
import { formatJobCount } from '../../lib/jobFormats';
import { spacing } from '../../theme';

const SORT_LABELS: Record<SortOrder, string> = { newest: 'Newest', match: 'Best match' };

interface SearchResultsProps {
  filter: SearchFilter;
  onClearFilters: () => void;
}

export function SearchResults({ filter, onClearFilters }: SearchResultsProps): React.JSX.Element {
  const navigation = useNavigation();
  const [sortBy, setSortBy] = useState<SortOrder>('newest');
  const searchQuery = useJobSearch({ ...filter, sortBy });
  const firstPage = searchQuery.data?.pages[0];
  const correctedKeyword = searchQuery.isPlaceholderData ? null : firstPage?.correctedKeyword;
  const otherSortOrder = sortBy === 'newest' ? 'match' : 'newest';

  // An alert does not correct typos, so it gets the keyword whose results are on screen.
  const saveAsAlert = (): void =>
    navigation.navigate('AlertEditor', {
      filter: toJobFilter({ ...filter, keyword: correctedKeyword ?? filter.keyword }),
    });

  return (
    <>
      <Row style={styles.toolbar}>
        <Row isFlexible>
          {firstPage && <Caption aria-live="polite">{formatJobCount(firstPage)}</Caption>}
          <TextButton
            icon="swap-vertical"
            label={SORT_LABELS[sortBy]}
            accessibilityHint={`Sorts by ${SORT_LABELS[otherSortOrder]} instead`}
            onPress={() => setSortBy(otherSortOrder)}
          />
        </Row>
        <TextButton icon="flash-outline" label="Save as alert" onPress={saveAsAlert} />
      </Row>
      <JobList
        key={JSON.stringify([filter, sortBy])}
        query={searchQuery}
        selectedLocations={filter}
        header={
          correctedKeyword && (
            <Notice
              tone="info"
              icon="sparkles-outline"
              text={`No jobs for "${filter.keyword}". Showing results for "${correctedKeyword}".`}
            />
          )
        }
        emptyState={<NoMatchesState onClearFilters={onClearFilters} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, marginTop: -spacing.sm },
});
