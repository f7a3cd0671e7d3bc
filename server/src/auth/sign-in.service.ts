import { randomInt } from 'node:crypto';
import { BadRequestException, HttpException, Injectable, ServiceUnavailableException } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { getSingleRow } from '../database/query-helpers.js';
import { signInCodes, type UserRow, users } from '../database/tables/index.js';
import { Mailer } from '../mail/mailer.js';
import { SigningService } from '../signing/signing.service.js';
import { SIGN_IN_CODE_LENGTH, type SignInResult } from './auth.schemas.js';
import { CodeQuotaService } from './code-quota.service.js';
import { RetryLaterException } from './retry-later.exception.js';
import { SessionsService } from './sessions.service.js';
import { createSignInCodeMail } from './sign-in-code.mail.js';

const SIGN_IN_CODE_TTL_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MINUTES = 15;
const LOCK_REASON = 'There were too many wrong codes';

@Injectable()
export class SignInService {
  constructor(
    private readonly clock: Clock,
    private readonly codeQuotaService: CodeQuotaService,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly sessionsService: SessionsService,
    private readonly signingService: SigningService,
  ) {}

  async sendCode(email: string, ipAddress: string): Promise<void> {
    const emailHash = this.signingService.computeHash('emailAddress', email);
    const [storedCode] = await this.database.select().from(signInCodes).where(eq(signInCodes.emailHash, emailHash));
    this.assertNotLocked(storedCode?.lockedUntil);
    const reservation = await this.codeQuotaService.reserveCode(emailHash, ipAddress);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    try {
      await this.mailer.sendMail(createSignInCodeMail(email, code, SIGN_IN_CODE_TTL_MINUTES));
    } catch (error) {
      await this.codeQuotaService.releaseReservation(reservation);
      throw new ServiceUnavailableException("We couldn't send the e-mail just now.", { cause: error });
    }

    // Stored after the send, so that a mail failure leaves the previous code valid.
    const newCode = {
      codeHash: this.computeCodeHash(email, code),
      expiresAt: addMinutes(this.clock.now(), SIGN_IN_CODE_TTL_MINUTES),
    };
    await this.database
      .insert(signInCodes)
      .values({ emailHash, ...newCode })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: newCode });
  }

  async verifyCode(email: string, code: string): Promise<SignInResult> {
    const emailHash = this.signingService.computeHash('emailAddress', email);
    const hasEmailHash = eq(signInCodes.emailHash, emailHash);

    const result = await this.database.transaction(async (transaction) => {
      const [storedCode] = await transaction.select().from(signInCodes).where(hasEmailHash).for('update');
      this.assertNotLocked(storedCode?.lockedUntil);
      if (!storedCode || storedCode.expiresAt <= this.clock.now()) {
        throw new BadRequestException('This code has expired, so please ask for a new one.');
      }
      if (storedCode.codeHash !== this.computeCodeHash(email, code)) {
        // Returned instead of thrown, because a rollback would discard the failed attempt.
        return this.recordFailedAttempt(transaction, emailHash, storedCode.failedAttemptCount + 1);
      }

      await transaction.delete(signInCodes).where(hasEmailHash);
      await this.codeQuotaService.resetEmailAddressQuota(transaction, emailHash);
      const user = await this.getOrCreateUser(transaction, email);
      return { user, token: await this.sessionsService.createSession(transaction, user.id) };
    });

    if (result instanceof HttpException) {
      throw result;
    }
    return result;
  }

  private assertNotLocked(lockedUntil: Date | null | undefined): void {
    const now = this.clock.now();
    if (lockedUntil && lockedUntil > now) {
      throw new RetryLaterException(LOCK_REASON, lockedUntil, now);
    }
  }

  private computeCodeHash(email: string, code: string): string {
    return this.signingService.computeHash('signInCode', `${email}:${code}`);
  }

  private async recordFailedAttempt(
    transaction: Transaction,
    emailHash: string,
    failedAttemptCount: number,
  ): Promise<HttpException> {
    const hasEmailHash = eq(signInCodes.emailHash, emailHash);
    if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
      await transaction.update(signInCodes).set({ failedAttemptCount }).where(hasEmailHash);
      return new BadRequestException('That code is wrong, so please check the latest e-mail.');
    }

    const now = this.clock.now();
    const lockedUntil = addMinutes(now, LOCK_DURATION_MINUTES);
    await transaction.update(signInCodes).set({ failedAttemptCount: 0, lockedUntil }).where(hasEmailHash);
    return new RetryLaterException(LOCK_REASON, lockedUntil, now);
  }

  private async getOrCreateUser(transaction: Transaction, email: string): Promise<UserRow> {
    await transaction.insert(users).values({ email, createdAt: this.clock.now() }).onConflictDoNothing();
    return getSingleRow(await transaction.select().from(users).where(eq(users.email, email)));
  }
}
