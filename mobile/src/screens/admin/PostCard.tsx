import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { AdminJob } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { Tag } from '../../components/base/Tag';
import { CompanyAvatar } from '../../components/companies/CompanyAvatar';
import { JobStatusTag } from '../../components/jobs/JobStatusTag';
import { formatAge } from '../../lib/dates';
import { formatCount, joinFacts } from '../../lib/text';
import { ReportCountTag } from './ReportCountTag';

export function PostCard({ job }: { job: AdminJob }): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <Card gap="md" onPress={() => navigation.navigate('PostReview', { jobId: job.id })}>
      <CardHeading avatar={<CompanyAvatar company={job.company} />} title={job.title} subtitle={job.company.name}>
        <Icon name="chevron-forward" size={18} />
      </CardHeading>
      <Row wraps>
        <JobStatusTag job={job} />
        {job.company.suspended && <Tag label="Company suspended" tone="error" isPill />}
        <ReportCountTag count={job.openReportCount} />
        <Caption>
          {joinFacts(job.postedAt && upperFirst(formatAge(job.postedAt)), formatCount(job.applicantCount, 'applicant'))}
        </Caption>
      </Row>
    </Card>
  );
}
