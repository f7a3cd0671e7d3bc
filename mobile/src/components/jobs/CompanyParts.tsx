import type { CompanySummary } from '../../api/generated';
import { Avatar } from '../base/Avatar';
import { Tag } from '../base/Tag';

export function CompanyAvatar({ company, size }: { company: CompanySummary; size?: number }): React.JSX.Element {
  return <Avatar kind="company" name={company.name} imageUrl={company.logoUrl} size={size} />;
}

export function PremiumTag({ company }: { company: CompanySummary }): React.JSX.Element | null {
  return company.premium ? <Tag label="Premium" icon="star" tone="warning" isCompact /> : null;
}
