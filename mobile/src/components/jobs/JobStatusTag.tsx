import type { JobPost } from '../../api/generated';
import { JOB_STATUS_TAGS } from '../../lib/labels';
import { Tag } from '../base/Tag';

export function JobStatusTag({ job }: { job: JobPost }): React.JSX.Element {
  return <Tag {...JOB_STATUS_TAGS[job.removed ? 'removed' : job.status]} isPill />;
}
