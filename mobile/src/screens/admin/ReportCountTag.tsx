import { Tag } from '../../components/base/Tag';
import { formatCount } from '../../lib/text';

export function ReportCountTag({ count }: { count: number }): React.JSX.Element | null {
  return count > 0 ? <Tag label={formatCount(count, 'report')} icon="flag" tone="warning" isPill /> : null;
}
