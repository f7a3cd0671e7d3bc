import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { SessionRequest } from '../common/access.decorators.js';
import { SessionsService } from './sessions.service.js';

/** Attaches the bearer token's session to the request. It refuses nothing; `AccessGuard` does. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(private readonly sessionsService: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) {
      request.session = await this.sessionsService.findSession(token);
    }
    return true;
  }
}
