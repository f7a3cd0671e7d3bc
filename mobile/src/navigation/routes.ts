import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Alert, JobStatus, OwnedCompany } from '../api/generated';
import type { JobContent } from '../components/jobs/JobOverview';
import type { ApplicantFilter } from '../data/applicants';
import type { OwnedJob } from '../data/jobPosts';
import type { JobFilter } from '../lib/jobFilter';

export type ProfileSectionName = 'basics' | 'experience' | 'skills' | 'preferences';

export type TabParamList = {
  Home: undefined;
  Applications: undefined;
  Insights: undefined;
  Alerts: undefined;
  Profile: undefined;

  Jobs: { status: JobStatus } | undefined;
  OwnedCompany: undefined;
  Account: undefined;

  Companies: undefined;
  Posts: undefined;
};

/** Each role's navigator registers only its own routes. */
export type StackParamList = {
  Welcome: undefined;
  Code: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Search: { filter: Partial<JobFilter> } | undefined;
  Job: { jobId: string };
  Company: { companyId: string };
  Application: { applicationId: string };
  Inbox: undefined;
  Digest: { notificationId: string };
  /** `alert` is edited; `filter` starts a new alert. */
  AlertEditor: { alert?: Alert; filter?: JobFilter };
  ProfileEditor: { section: ProfileSectionName };
  Resume: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;

  CompanyEditor: { company: OwnedCompany };
  /** `job` is edited; `template` is copied into a new job. */
  JobEditor: { job?: OwnedJob; template?: OwnedJob };
  JobPreview: { job: JobContent };
  Applicants: { jobId: string };
  Applicant: { applicationId: string; jobId: string; filter: ApplicantFilter };

  CompanyReview: { companyId: string };
  PostReview: { jobId: string };
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
