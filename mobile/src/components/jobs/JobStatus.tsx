import type { JobPost } from '../../api/generated';
import { JOB_STATUS_TAGS } from '../../lib/labels';
import { Notice } from '../base/Notice';
import { Tag } from '../base/Tag';

export function JobStatusTag({ job }: { job: JobPost }): React.JSX.Element {
  return <Tag {...JOB_STATUS_TAGS[job.removed ? 'removed' : job.status]} isPill />;
}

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
