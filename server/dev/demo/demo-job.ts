import type { ApplicationStatus, jobReports } from '../../src/database/tables/index.js';
import type { JobFields } from '../../src/jobs/job-posts.schemas.js';

export interface DemoApplication {
  email: string;
  status: ApplicationStatus;
  ageDays: number;
  /** Days since the last status change. It defaults to `ageDays`. */
  statusAgeDays?: number;
  /** The recruiter's message with the last status change. */
  message?: string;
  note?: string;
}

/** The job fields that it leaves out are generated from the role, the company and `minExpYears`. */
export interface JobTemplate extends Partial<JobFields> {
  companyName: string;
  /** The title of an entry of `DEMO_ROLES`. */
  roleTitle: string;
  minExpYears: number;
  ageDays: number;
  /** Includes `applications`; the others are generated. */
  applicantCount: number;
  applications?: DemoApplication[];
  /** True when the demo seeker has saved the job. */
  isSaved?: boolean;
  reports?: Pick<typeof jobReports.$inferInsert, 'reason' | 'details'>[];
  removalReason?: string;
}

export type DemoJob = JobTemplate & JobFields & { id: string; companyId: string };
