import { ConflictException, ForbiddenException, Injectable, NotFoundException } from '@nestjs/common';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { InvalidFieldsException } from '../common/error-response.js';
import { assertNotSuspended, findOwnedCompany } from '../companies/company-rows.js';
import { Database, type Transaction } from '../database/database.js';
import { getSingleRow } from '../database/query-helpers.js';
import {
  applicationEvents,
  type ApplicationRow,
  applications,
  type ApplicationStatus,
  type UserRow,
} from '../database/tables/index.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type {
  ApplicationState,
  BulkStatusChangeRequest,
  BulkStatusChangeResult,
  StatusChangeRequest,
} from './applications.schemas.js';
import { type Actor, getAllowedStatuses, isCompanyResponse } from './status-transitions.js';

export const APPLICATION_NOT_FOUND_MESSAGE = 'This application is not available.';

@Injectable()
export class ApplicationStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly notificationsService: NotificationsService,
  ) {}

  async changeStatus(user: UserRow, applicationId: string, change: StatusChangeRequest): Promise<ApplicationState> {
    const actor = user.role === 'seeker' ? 'seeker' : 'recruiter';
    assertActorMaySet(actor, change.status);

    const changedRows = await this.database.transaction(async (transaction) => {
      const rows = await this.lockOwnedApplications(transaction, user, [applicationId]);
      return this.recordAllowedChanges(transaction, rows, actor, change);
    });
    if (changedRows.length === 0) {
      throw new ConflictException("This application's status has already changed.");
    }
    return getSingleRow(await this.addState(changedRows, actor));
  }

  async changeStatuses(
    recruiter: UserRow,
    { applicationIds, ...change }: BulkStatusChangeRequest,
  ): Promise<BulkStatusChangeResult> {
    assertActorMaySet('recruiter', change.status);
    if (change.status === 'viewed') {
      throw new InvalidFieldsException({ status: 'Open an applicant to mark them as viewed.' });
    }

    const changedRows = await this.database.transaction(async (transaction) => {
      const rows = await this.lockOwnedApplications(transaction, recruiter, applicationIds);
      return this.recordAllowedChanges(transaction, rows, 'recruiter', change);
    });
    return { changedCount: changedRows.length, unchangedCount: new Set(applicationIds).size - changedRows.length };
  }

  /** Leaves out the applications of other users, and throws a 404 when none remains. */
  async lockOwnedApplications(
    transaction: Transaction,
    user: UserRow,
    applicationIds: string[],
  ): Promise<ApplicationRow[]> {
    const rows = await transaction
      .select()
      .from(applications)
      .where(and(inArray(applications.id, applicationIds), await this.buildOwnerCondition(transaction, user)))
      // A fixed order prevents a deadlock between two bulk changes.
      .orderBy(applications.id)
      .for('no key update');
    if (rows.length === 0) {
      throw new NotFoundException(APPLICATION_NOT_FOUND_MESSAGE);
    }
    return rows;
  }

  /** Applies the change to those of `lockedRows` that allow it, and returns the updated rows. */
  async recordAllowedChanges(
    transaction: Transaction,
    lockedRows: ApplicationRow[],
    actor: Actor,
    { status, message }: StatusChangeRequest,
  ): Promise<ApplicationRow[]> {
    const applicationIds = lockedRows
      .filter((row) => getAllowedStatuses(row, actor).includes(status))
      .map(({ id }) => id);
    if (applicationIds.length === 0) {
      return [];
    }

    const at = this.clock.now();
    const respondedAt = isCompanyResponse(status) ? sql`coalesce(${applications.respondedAt}, ${at})` : undefined;
    const changedRows = await transaction
      .update(applications)
      .set({ status, statusChangedAt: at, respondedAt })
      .where(inArray(applications.id, applicationIds))
      .returning();
    await transaction
      .insert(applicationEvents)
      .values(applicationIds.map((applicationId) => ({ applicationId, status, at, message })));

    if (actor === 'recruiter') {
      await this.notificationsService.createStatusNotifications(transaction, applicationIds);
    }
    return changedRows;
  }

  async addState(rows: ApplicationRow[], actor: Actor): Promise<(ApplicationRow & ApplicationState)[]> {
    const applicationIds = rows.map(({ id }) => id);
    const events = await this.database
      .select()
      .from(applicationEvents)
      .where(inArray(applicationEvents.applicationId, applicationIds))
      .orderBy(applicationEvents.id);

    return rows.map((row) => ({
      ...row,
      allowedStatuses: getAllowedStatuses(row, actor),
      history: events.filter(({ applicationId }) => applicationId === row.id),
    }));
  }

  private async buildOwnerCondition(transaction: Transaction, user: UserRow): Promise<SQL> {
    if (user.role === 'seeker') {
      return eq(applications.seekerId, user.id);
    }

    const company = await findOwnedCompany(transaction, user.id);
    if (!company) {
      throw new NotFoundException(APPLICATION_NOT_FOUND_MESSAGE);
    }
    assertNotSuspended(company);
    return eq(applications.companyId, company.id);
  }
}

function assertActorMaySet(actor: Actor, status: ApplicationStatus): void {
  if (actor === 'seeker' && status !== 'withdrawn') {
    throw new ForbiddenException('Only the company can set this status.');
  }
  if (actor === 'recruiter' && status === 'withdrawn') {
    throw new ForbiddenException('Only the applicant can withdraw an application.');
  }
}
