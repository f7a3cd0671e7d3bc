import { StyleSheet, View } from 'react-native';
import type { CompanyJob } from '../../api/generated';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { IconButton } from '../../components/base/IconButton';
import { Divider, Row } from '../../components/base/Layout';
import { Stat } from '../../components/base/Stat';
import { JobStatusTag } from '../../components/jobs/JobStatusTag';
import { RemovalNotice } from '../../components/jobs/RemovalNotice';
import { formatAge } from '../../lib/dates';
import { formatLocations } from '../../lib/jobFormats';
import { joinFacts } from '../../lib/text';
import { sizes, spacing } from '../../theme';

interface JobPostCardProps {
  job: CompanyJob;
  onPress: () => void;
  onManage: () => void;
}

export function JobPostCard({ job, onPress, onManage }: JobPostCardProps): React.JSX.Element {
  const age = job.postedAt ? `Posted ${formatAge(job.postedAt)}` : `Started ${formatAge(job.createdAt)}`;
  return (
    <View>
      <Card gap="md" onPress={onPress}>
        <View style={styles.heading}>
          <CardHeading title={job.title} subtitle={joinFacts(formatLocations(job, 1), age)}>
            <View style={styles.status}>
              <JobStatusTag job={job} />
            </View>
          </CardHeading>
        </View>
        <RemovalNotice job={job} />
        {job.postedAt && (
          <>
            <Divider />
            <Row align="flex-start">
              <Stat value={job.applicantCount} label={job.applicantCount === 1 ? 'Applicant' : 'Applicants'} />
              <Stat value={job.newCount} label="New" color={job.newCount > 0 ? 'primary' : 'textPrimary'} />
              <Stat value={job.shortlistedCount} label="Shortlisted" />
            </Row>
          </>
        )}
      </Card>
      <IconButton
        icon="ellipsis-vertical"
        label={`Manage ${job.title}`}
        color="textSecondary"
        onPress={onManage}
        style={styles.manageButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacing.xl },
  // Level with the manage button, whatever the height of the heading.
  status: { alignSelf: 'flex-start', height: sizes.touchTarget, justifyContent: 'center' },
  manageButton: { position: 'absolute', top: sizes.cardPadding, right: 0 },
});
