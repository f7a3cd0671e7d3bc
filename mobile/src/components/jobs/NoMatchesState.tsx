import { Button } from '../base/Button';
import { EmptyState } from '../states/EmptyState';

export function NoMatchesState({ onClearFilters }: { onClearFilters: () => void }): React.JSX.Element {
  return (
    <EmptyState
      icon="search"
      title="No jobs match; clear filters"
      message="Fewer words or filters will find more jobs."
    >
      <Button label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}
