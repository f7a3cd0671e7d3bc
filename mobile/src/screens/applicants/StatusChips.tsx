import { sumBy } from 'es-toolkit';
import { type ApplicantPage, ApplicationStatus } from '../../api/generated';
import { ChipBar } from '../../components/base/Chip';
import { RadioChips } from '../../components/forms/ChoiceChips';
import { APPLICANT_STATUS_TAGS } from './applicantLabels';

interface StatusChipsProps {
  statusCounts: ApplicantPage['statusCounts'] | undefined;
  /** Null selects every status. */
  value: ApplicationStatus | null;
  onChange: (status: ApplicationStatus | null) => void;
}

export function StatusChips({ statusCounts, value, onChange }: StatusChipsProps): React.JSX.Element {
  const options = [null, ...Object.values(ApplicationStatus)].map((status) => {
    const name = status ? APPLICANT_STATUS_TAGS[status].label : 'All';
    const entries = statusCounts?.filter((entry) => status === null || entry.status === status);
    return { value: status, label: entries ? `${name} ${sumBy(entries, ({ count }) => count)}` : name };
  });

  return (
    <ChipBar>
      <RadioChips options={options} value={value} onChange={onChange} />
    </ChipBar>
  );
}
