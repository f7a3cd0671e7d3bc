import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';
import type { Role, UserRow } from '../database/tables/index.js';

export interface Session {
  id: string;
  user: UserRow;
}

export interface SessionRequest extends Request {
  session?: Session;
}

export const AccessRule = Reflector.createDecorator<'public' | 'signedIn' | Role[]>();

type RouteDecorator = ClassDecorator & MethodDecorator;

export function Public(): RouteDecorator {
  return AccessRule('public');
}

/** Admits any session, including one whose user has not chosen a role. */
export function SignedIn(): RouteDecorator {
  return applyDecorators(AccessRule('signedIn'), ApiBearerAuth());
}

export function Roles(...roles: Role[]): RouteDecorator {
  return applyDecorators(AccessRule(roles), ApiBearerAuth());
}

export function getSession(context: ExecutionContext): Session | undefined {
  return context.switchToHttp().getRequest<SessionRequest>().session;
}

export const CurrentSession = createParamDecorator((_data, context) => getSession(context));

export const CurrentUser = createParamDecorator((_data, context) => getSession(context)?.user);

export const CurrentUserId = createParamDecorator((_data, context) => getSession(context)?.user.id);
