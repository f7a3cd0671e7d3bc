import type { CompanySummary } from '../../api/generated';
import { Tag } from '../base/Tag';

export function PremiumTag({ company }: { company: CompanySummary }): React.JSX.Element | null {
  return company.premium ? <Tag label="Premium" icon="star" tone="warning" isCompact /> : null;
}
