import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { z } from 'zod';
import { Clock } from '../common/clock.js';
import type { Environment } from '../config/environment.js';

type HashPurpose = 'emailAddress' | 'ipAddress' | 'signInCode';
type TokenPurpose = 'resumeDownload' | 'unsubscribe';

/** Keyed hashes and signed tokens. Each includes its purpose, so that it is valid for nothing else. */
@Injectable()
export class SigningService {
  private readonly secret: Buffer;

  constructor(
    config: ConfigService<Environment, true>,
    private readonly clock: Clock,
  ) {
    this.secret = Buffer.from(config.get<string>('SIGNING_SECRET'));
  }

  computeHash(purpose: HashPurpose, value: string): string {
    return createHmac('sha256', this.secret).update(`${purpose}:${value}`).digest('base64url');
  }

  async signToken(purpose: TokenPurpose, claims: JWTPayload, expiresAt?: Date): Promise<string> {
    const token = new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience(purpose);
    if (expiresAt) {
      token.setExpirationTime(expiresAt);
    }
    return token.sign(this.secret);
  }

  /** Returns undefined when `token` is malformed, altered, expired or signed for another purpose. */
  async verifyToken<Claims>(
    purpose: TokenPurpose,
    token: string,
    claimsSchema: z.ZodType<Claims>,
  ): Promise<Claims | undefined> {
    const options = { algorithms: ['HS256'], audience: purpose, currentDate: this.clock.now() };
    const result = await jwtVerify(token, this.secret, options).catch(() => undefined);
    return result && claimsSchema.parse(result.payload);
  }
}
