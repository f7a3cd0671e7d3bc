import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { SkillsService } from '../catalog/skills.service.js';
import { Clock } from '../common/clock.js';
import { createPage, isNewerThanCursor, type PageQuery } from '../common/pagination.js';
import { Database, type Transaction } from '../database/database.js';
import { getSingleRow } from '../database/query-helpers.js';
import { type AlertRow, alerts } from '../database/tables/index.js';
import { assertExperienceRange } from '../matching/job-filter.schemas.js';
import { buildTextQuery } from '../matching/text-search.js';
import { lockProfileRow } from '../profiles/profile-rows.js';
import type { Alert, AlertList, SaveAlertRequest } from './alerts.schemas.js';

const MAX_ALERT_COUNT = 10;
const ALERT_NOT_FOUND_MESSAGE = 'This alert no longer exists.';

@Injectable()
export class AlertsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly skillsService: SkillsService,
  ) {}

  /** The oldest first. */
  async listAlerts(seekerId: string, { cursor, limit }: PageQuery): Promise<AlertList> {
    const sortKey = { time: alerts.createdAt, id: alerts.id };
    const rows = await this.database
      .select()
      .from(alerts)
      .where(and(eq(alerts.seekerId, seekerId), cursor && isNewerThanCursor(sortKey, cursor)))
      .orderBy(sortKey.time, sortKey.id)
      .limit(limit + 1);
    return { ...createPage(rows, limit, ({ createdAt, id }) => ({ time: createdAt, id })), maxCount: MAX_ALERT_COUNT };
  }

  async createAlert(seekerId: string, fields: SaveAlertRequest): Promise<Alert> {
    return this.database.transaction(async (transaction) => {
      // The lock makes the limit hold under concurrent requests.
      await lockProfileRow(transaction, seekerId);
      if ((await transaction.$count(alerts, eq(alerts.seekerId, seekerId))) >= MAX_ALERT_COUNT) {
        throw new ConflictException(`You can have up to ${MAX_ALERT_COUNT} alerts, so delete one to add another.`);
      }

      const columns = await this.buildColumns(transaction, fields);
      return getSingleRow(
        await transaction
          .insert(alerts)
          .values({ ...columns, seekerId, createdAt: this.clock.now() })
          .returning(),
      );
    });
  }

  async updateAlert(seekerId: string, alertId: string, changes: SaveAlertRequest): Promise<Alert> {
    return this.database.transaction(async (transaction) => {
      const [alert] = await transaction.select().from(alerts).where(isOwnedAlert(seekerId, alertId)).for('update');
      if (!alert) {
        throw new NotFoundException(ALERT_NOT_FOUND_MESSAGE);
      }

      const columns = await this.buildColumns(transaction, { ...alert, ...changes });
      return getSingleRow(await transaction.update(alerts).set(columns).where(eq(alerts.id, alertId)).returning());
    });
  }

  async deleteAlert(seekerId: string, alertId: string): Promise<void> {
    const { rowCount } = await this.database.delete(alerts).where(isOwnedAlert(seekerId, alertId));
    if (rowCount === 0) {
      throw new NotFoundException(ALERT_NOT_FOUND_MESSAGE);
    }
  }

  private async buildColumns(transaction: Transaction, fields: SaveAlertRequest): Promise<Partial<AlertRow>> {
    assertExperienceRange(fields);
    return {
      ...fields,
      textQuery: buildTextQuery(fields.keyword ?? '', fields.companyName ?? ''),
      skillIds: fields.skills?.length ? await this.skillsService.getOrCreateSkillIds(transaction, fields.skills) : null,
    };
  }
}

function isOwnedAlert(seekerId: string, alertId: string): SQL | undefined {
  return and(eq(alerts.id, alertId), eq(alerts.seekerId, seekerId));
}
