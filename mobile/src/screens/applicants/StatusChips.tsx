import { type ApplicantPage, ApplicationStatus } from '../../api/generated';
import { ChipBar } from '../../components/base/Chip';
import { RadioChips } from '../../components/forms/ChoiceChips';
import { countApplicants } from '../../data/applicants';
import { APPLICANT_STATUS_TAGS } from './applicantLabels';

interface StatusChipsProps {
  page: ApplicantPage | undefined;
  /** Null selects every status. */
  value: ApplicationStatus | null;
  onChange: (status: ApplicationStatus | null) => void;
}

export function StatusChips({ page, value, onChange }: StatusChipsProps): React.JSX.Element {
  const options = [null, ...Object.values(ApplicationStatus)].map((status) => {
    const name = status ? APPLICANT_STATUS_TAGS[status].label : 'All';
    return { value: status, label: page ? `${name} ${countApplicants(page, status)}` : name };
  });

  return (
    <ChipBar>
      <RadioChips options={options} value={value} onChange={onChange} />
    </ChipBar>
  );
}
