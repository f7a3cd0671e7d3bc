import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Environment } from '../config/environment.js';
import { Database } from '../database/database.js';
import { users } from '../database/tables/index.js';
import { SigningService } from '../signing/signing.service.js';
import type { NotificationSettings } from './notifications.schemas.js';

const claimsSchema = z.object({ userId: z.string() });

@Injectable()
export class NotificationSettingsService {
  constructor(
    private readonly config: ConfigService<Environment, true>,
    private readonly database: Database,
    private readonly signingService: SigningService,
  ) {}

  async updateSettings(userId: string, changes: Partial<NotificationSettings>): Promise<void> {
    await this.database.update(users).set(changes).where(eq(users.id, userId));
  }

  async createUnsubscribeUrl(userId: string): Promise<string> {
    const token = await this.signingService.signToken('unsubscribe', { userId });
    return `${this.config.get<string>('PUBLIC_URL')}/unsubscribe/${token}`;
  }

  /** Returns the id of the user whom `token` unsubscribes, or undefined when it is not valid. */
  async verifyUnsubscribeToken(token: string): Promise<string | undefined> {
    const claims = await this.signingService.verifyToken('unsubscribe', token, claimsSchema);
    return claims?.userId;
  }
}
