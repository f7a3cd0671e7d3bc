import type { CompanySummary } from '../../api/generated';
import { Avatar } from '../base/Avatar';

export function CompanyAvatar({ company, size }: { company: CompanySummary; size?: number }): React.JSX.Element {
  return <Avatar kind="company" name={company.name} imageUrl={company.logoUrl} size={size} />;
}
