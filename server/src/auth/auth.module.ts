import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { minutes, normalizeIp, ThrottlerGuard, ThrottlerModule, type ThrottlerModuleOptions } from '@nestjs/throttler';
import { getSession } from '../common/access.decorators.js';
import type { Environment } from '../config/environment.js';
import { SigningModule } from '../signing/signing.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthCleanupService } from './auth-cleanup.service.js';
import { AuthController } from './auth.controller.js';
import { CodeQuotaService } from './code-quota.service.js';
import { SessionGuard } from './session.guard.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

function createThrottlerOptions(config: ConfigService<Environment, true>): ThrottlerModuleOptions {
  return {
    throttlers: [{ ttl: minutes(1), limit: config.get<number>('RATE_LIMIT_PER_MINUTE') }],
    errorMessage: 'That was a lot of requests, so please wait a minute.',
    getTracker: (request, context) => getSession(context)?.user.id ?? normalizeIp(String(request.ip)),
    // The default key includes the route, which would give each route a limit of its own.
    generateKey: (_context, tracker) => tracker,
  };
}

@Module({
  imports: [
    SigningModule,
    ThrottlerModule.forRootAsync({ inject: [ConfigService], useFactory: createThrottlerOptions }),
  ],
  controllers: [AuthController],
  providers: [
    AuthCleanupService,
    CodeQuotaService,
    SessionsService,
    SignInService,
    // Guards run in this order: the throttler needs the session, and must also count refused requests.
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
})
export class AuthModule {}
