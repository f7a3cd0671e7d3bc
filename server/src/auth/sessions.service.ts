import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Session } from '../common/access.decorators.js';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { sessions, users } from '../database/tables/index.js';

const SESSION_TTL_HOURS = 90 * 24;
const TOKEN_LENGTH_BYTES = 32;

@Injectable()
export class SessionsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /** Returns the bearer token. Only its hash is stored. */
  async createSession(transaction: Transaction, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
    const createdAt = this.clock.now();
    await transaction
      .insert(sessions)
      .values({ userId, tokenHash: hashToken(token), createdAt, expiresAt: addHours(createdAt, SESSION_TTL_HOURS) });
    return token;
  }

  async findSession(token: string): Promise<Session | undefined> {
    const [session] = await this.database
      .select({ id: sessions.id, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, this.clock.now())));
    return session;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
  }
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
