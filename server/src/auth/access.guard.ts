import {
  type CanActivate,
  type ExecutionContext,
  ForbiddenException,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AccessRule, getSession } from '../common/access.decorators.js';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const [handler, controller] = [context.getHandler(), context.getClass()];
    const rule = this.reflector.getAllAndOverride(AccessRule, [handler, controller]);
    if (!rule) {
      throw new Error(`${controller.name}.${handler.name} declares none of @Public, @SignedIn and @Roles`);
    }
    if (rule === 'public') {
      return true;
    }

    const user = getSession(context)?.user;
    if (!user) {
      throw new UnauthorizedException('Please sign in to continue.');
    }
    if (rule !== 'signedIn' && !rule.some((role) => role === user.role)) {
      throw new ForbiddenException('This is not available for your type of account.');
    }
    return true;
  }
}
