import { isEqual } from 'es-toolkit';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/base/Button';
import { ChipGroup } from '../../components/base/Chip';
import { TextButton } from '../../components/base/TextButton';
import { RadioChips } from '../../components/forms/ChoiceChips';
import { Field } from '../../components/forms/Field';
import { TYPING_DEBOUNCE_MS } from '../../components/forms/SearchBar';
import { JobFilterFields } from '../../components/jobs/JobFilterFields';
import { Sheet } from '../../components/screen/Sheet';
import { useJobSearch } from '../../data/jobs';
import { useFilterDraft } from '../../hooks/useFilterDraft';
import { EMPTY_SEARCH_FILTER, formatPostedWithin, type SearchFilter } from '../../lib/jobFilter';
import { formatJobCount } from '../../lib/jobFormats';

const DATE_POSTED_OPTIONS = [
  { label: 'Any time', value: null },
  ...[1, 7, 30].map((days) => ({ label: formatPostedWithin(days), value: days })),
];

interface FilterSheetProps {
  initialFilter: SearchFilter;
  onApply: (filter: SearchFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ initialFilter, onApply, onClose }: FilterSheetProps): React.JSX.Element {
  const { draft, updateDraft, filter } = useFilterDraft(initialFilter);
  const [countedFilter] = useDebounce(filter, TYPING_DEBOUNCE_MS, { equalityFn: isEqual });
  const countQuery = useJobSearch({ ...countedFilter, limit: 1 });
  const isCountCurrent = isEqual(filter, countedFilter) && !countQuery.isPlaceholderData;
  const firstPage = isCountCurrent ? countQuery.data?.pages[0] : undefined;

  return (
    <Sheet
      isTall
      title="Filters"
      onClose={onClose}
      accessory={
        <TextButton
          label="Clear all"
          onPress={() => updateDraft({ ...EMPTY_SEARCH_FILTER, keyword: filter.keyword, skillText: '' })}
        />
      }
      footer={
        <Button
          label={`Show ${firstPage ? formatJobCount(firstPage) : 'jobs'}`}
          isFlexible
          onPress={() => onApply(filter)}
        />
      }
    >
      <JobFilterFields filter={draft} onChange={updateDraft} />
      <Field label="Date posted">
        <ChipGroup>
          <RadioChips
            options={DATE_POSTED_OPTIONS}
            value={draft.postedWithinDays}
            onChange={(postedWithinDays) => updateDraft({ postedWithinDays })}
          />
        </ChipGroup>
      </Field>
    </Sheet>
  );
}
