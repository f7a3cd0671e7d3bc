import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { normalizeIp } from '@nestjs/throttler';
import { addMinutes } from 'date-fns';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import type { Environment } from '../config/environment.js';
import { Database, type Transaction } from '../database/database.js';
import { getSingleRow } from '../database/query-helpers.js';
import { signInCodeRequests } from '../database/tables/index.js';
import { SigningService } from '../signing/signing.service.js';
import { RetryLaterException } from './retry-later.exception.js';

interface Quota {
  maxCodeCount: number;
  windowMinutes: number;
}

const EMAIL_ADDRESS_QUOTA: Quota = { maxCodeCount: 5, windowMinutes: 15 };

/** Limits sign-in codes over sliding windows. The counts are in PostgreSQL, so they hold across instances. */
@Injectable()
export class CodeQuotaService {
  private readonly ipAddressQuota: Quota;

  constructor(
    config: ConfigService<Environment, true>,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly signingService: SigningService,
  ) {
    this.ipAddressQuota = { maxCodeCount: config.get('AUTH_CODES_PER_IP_PER_HOUR'), windowMinutes: 60 };
  }

  /** Counts one code against both quotas, or throws a 429. Returns the ids that `releaseReservation` takes. */
  async reserveCode(emailHash: string, ipAddress: string): Promise<string[]> {
    const ipAddressHash = this.signingService.computeHash('ipAddress', normalizeIp(ipAddress));
    return this.database.transaction(async (transaction) => [
      await this.recordRequest(transaction, emailHash, EMAIL_ADDRESS_QUOTA),
      await this.recordRequest(transaction, ipAddressHash, this.ipAddressQuota),
    ]);
  }

  async releaseReservation(requestIds: string[]): Promise<void> {
    await this.database.delete(signInCodeRequests).where(inArray(signInCodeRequests.id, requestIds));
  }

  async resetEmailAddressQuota(transaction: Transaction, emailHash: string): Promise<void> {
    await transaction.delete(signInCodeRequests).where(eq(signInCodeRequests.subjectHash, emailHash));
  }

  private async recordRequest(transaction: Transaction, subjectHash: string, quota: Quota): Promise<string> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${subjectHash}))`);

    const now = this.clock.now();
    const requests = await transaction
      .select()
      .from(signInCodeRequests)
      .where(and(eq(signInCodeRequests.subjectHash, subjectHash), gt(signInCodeRequests.expiresAt, now)))
      .orderBy(signInCodeRequests.expiresAt);
    const [oldestRequest] = requests;
    if (oldestRequest && requests.length >= quota.maxCodeCount) {
      throw new RetryLaterException('You have asked for too many codes', oldestRequest.expiresAt, now);
    }

    const expiresAt = addMinutes(now, quota.windowMinutes);
    return getSingleRow(await transaction.insert(signInCodeRequests).values({ subjectHash, expiresAt }).returning()).id;
  }
}
