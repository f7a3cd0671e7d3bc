import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdminJob } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { Tag } from '../../components/base/Tag';
import { SearchBar } from '../../components/forms/SearchBar';
import { CompanyAvatar } from '../../components/jobs/CompanyParts';
import { JobStatusTag } from '../../components/jobs/JobStatus';
import { formatAge } from '../../lib/dates';
import { formatCount, joinFacts } from '../../lib/text';
import { spacing } from '../../theme';

export function AdminSearchBar(searchBarProps: ComponentProps<typeof SearchBar>): React.JSX.Element {
  return (
    <View style={styles.searchBar}>
      <SearchBar {...searchBarProps} />
    </View>
  );
}

export function ReportCountTag({ count }: { count: number }): React.JSX.Element | null {
  return count > 0 ? <Tag label={formatCount(count, 'report')} icon="flag" tone="warning" isPill /> : null;
}

export function PostCard({ job }: { job: AdminJob }): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <Card gap="md" onPress={() => navigation.navigate('PostReview', { jobId: job.id })}>
      <CardHeading avatar={<CompanyAvatar company={job.company} />} title={job.title} subtitle={job.company.name}>
        <Icon name="chevron-forward" size={18} />
      </CardHeading>
      <Row wraps>
        <JobStatusTag job={job} />
        <ReportCountTag count={job.openReportCount} />
        <Caption>
          {joinFacts(job.postedAt && formatAge(job.postedAt), formatCount(job.applicantCount, 'applicant'))}
        </Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
