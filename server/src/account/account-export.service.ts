import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { findOwnedCompany } from '../companies/company-rows.js';
import { Database } from '../database/database.js';
import {
  alerts,
  applicationEvents,
  applications,
  companies,
  jobReports,
  jobs,
  moderationActions,
  notifications,
  profileViews,
  redeemedReceipts,
  savedJobs,
  sessions,
  type UserRow,
} from '../database/tables/index.js';
import { FilesService } from '../files/files.service.js';
import { JOB_COLUMNS } from '../jobs/job-rows.js';
import { MembershipService } from '../membership/membership.service.js';
import { DevicesService } from '../notifications/devices.service.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import type { AccountExport } from './account.schemas.js';

@Injectable()
export class AccountExportService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly devicesService: DevicesService,
    private readonly filesService: FilesService,
    private readonly membershipService: MembershipService,
  ) {}

  async exportAccount(user: UserRow): Promise<AccountExport> {
    return {
      exportedAt: this.clock.now(),
      account: user,
      notificationSettings: user,
      sessions: await this.database
        .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
        .from(sessions)
        .where(eq(sessions.userId, user.id)),
      devices: await this.devicesService.listDevices(user.id),
      notifications: await this.database.select().from(notifications).where(eq(notifications.userId, user.id)),
      ...(user.role === 'seeker' && (await this.exportSeekerData(user.id))),
      ...(user.role === 'recruiter' && (await this.exportRecruiterData(user.id))),
      ...(user.role === 'admin' && {
        moderationActions: await this.database
          .select()
          .from(moderationActions)
          .where(eq(moderationActions.adminId, user.id)),
      }),
    };
  }

  private async exportSeekerData(seekerId: string): Promise<object> {
    const { photoKey, resumeKey, ...profile } = await getProfileRow(this.database, seekerId);
    return {
      profile,
      ...(await this.exportApplications(seekerId)),
      profileViews: await this.database
        .select({ viewedOn: profileViews.viewedOn, companyName: companies.name })
        .from(profileViews)
        .innerJoin(companies, eq(companies.id, profileViews.companyId))
        .where(eq(profileViews.seekerId, seekerId)),
      savedJobs: await this.database
        .select({ jobId: jobs.id, jobTitle: jobs.title, savedAt: savedJobs.savedAt })
        .from(savedJobs)
        .innerJoin(jobs, eq(jobs.id, savedJobs.jobId))
        .where(eq(savedJobs.seekerId, seekerId)),
      alerts: await this.database.select().from(alerts).where(eq(alerts.seekerId, seekerId)),
      reports: await this.database.select().from(jobReports).where(eq(jobReports.reporterId, seekerId)),
      membership: await this.membershipService.getMembership(seekerId),
      receipts: await this.database.select().from(redeemedReceipts).where(eq(redeemedReceipts.seekerId, seekerId)),
      photoWebpBase64: await this.readBase64(photoKey),
      resumePdfBase64: await this.readBase64(resumeKey),
    };
  }

  private async exportApplications(seekerId: string): Promise<object> {
    const isOwned = eq(applications.seekerId, seekerId);
    const rows = await this.database
      .select({
        application: applications,
        jobTitle: jobs.title,
        company: { id: companies.id, name: companies.name, website: companies.website },
      })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .innerJoin(companies, eq(companies.id, applications.companyId))
      .where(isOwned)
      .orderBy(applications.createdAt);
    const eventRows = await this.database
      .select({ event: applicationEvents })
      .from(applicationEvents)
      .innerJoin(applications, eq(applications.id, applicationEvents.applicationId))
      .where(isOwned)
      .orderBy(applicationEvents.id);

    const events = eventRows.map(({ event }) => event);
    const recipients = rows.map(({ company }) => company);
    return {
      applications: rows.map(({ application, jobTitle, company }) => ({
        ...application,
        jobTitle,
        companyName: company.name,
        history: events.filter(({ applicationId }) => applicationId === application.id),
      })),
      companiesThatReceivedProfile: uniqBy(recipients, ({ id }) => id),
    };
  }

  private async exportRecruiterData(recruiterId: string): Promise<object> {
    const company = await findOwnedCompany(this.database, recruiterId);
    if (!company) {
      return {};
    }

    return {
      company,
      jobs: await this.database.select(JOB_COLUMNS).from(jobs).where(eq(jobs.companyId, company.id)),
      logoWebpBase64: await this.readBase64(company.logoKey),
    };
  }

  private async readBase64(key: string | null): Promise<string | null> {
    const bytes = key && (await this.filesService.findFile(key));
    return bytes ? Buffer.from(bytes).toString('base64') : null;
  }
}
