import type { JobPost } from '../../api/generated';
import { Notice } from '../base/Notice';

export function RemovalNotice({ job }: { job: JobPost }): React.JSX.Element | null {
  if (!job.removed) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="ban-outline"
      text={job.removalReason ? `Removed by Mauka: ${job.removalReason}` : 'Removed by Mauka.'}
    />
  );
}
