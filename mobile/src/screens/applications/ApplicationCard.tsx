import type { Application } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { Row } from '../../components/base/Layout';
import { StepBar } from '../../components/base/Progress';
import { Tag } from '../../components/base/Tag';
import { CompanyAvatar } from '../../components/companies/CompanyAvatar';
import { countDaysSince, formatDay } from '../../lib/dates';
import { APPLICATION_STATUS_TAGS, APPLICATION_STEPS } from '../../lib/labels';
import { joinFacts } from '../../lib/text';

export function formatStaleness({ statusChangedAt }: Application): string {
  return `No response in ${countDaysSince(statusChangedAt)} days`;
}

export function ApplicationCard({
  application,
  onPress,
}: {
  application: Application;
  onPress: () => void;
}): React.JSX.Element {
  const { job, history, status } = application;
  const statusTag = APPLICATION_STATUS_TAGS[status];
  const furthestStepIndex = Math.max(...history.map((entry) => APPLICATION_STEPS.indexOf(entry.status)));
  const lastActivity = application.isStale
    ? formatStaleness(application)
    : `Updated ${formatDay(application.statusChangedAt)}`;

  return (
    <Card gap="md" onPress={onPress}>
      <CardHeading avatar={<CompanyAvatar company={job.company} />} title={job.title} subtitle={job.company.name} />
      <StepBar stepCount={APPLICATION_STEPS.length} completedCount={furthestStepIndex + 1} color={statusTag.tone} />
      <Row>
        <Tag {...statusTag} isPill />
        <Caption isFlexible>{joinFacts(lastActivity, job.status === 'closed' && 'Job closed')}</Caption>
      </Row>
    </Card>
  );
}
