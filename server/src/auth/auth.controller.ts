import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { CurrentSession, Public, type Session, SignedIn } from '../common/access.decorators.js';
import { EmptyResponse, JsonResponse } from '../common/route.decorators.js';
import {
  type SendCodeRequest,
  sendCodeRequestSchema,
  type SignInResult,
  signInResultSchema,
  type VerifyCodeRequest,
  verifyCodeRequestSchema,
} from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly sessionsService: SessionsService,
    private readonly signInService: SignInService,
  ) {}

  @Post('code')
  @Public()
  @EmptyResponse()
  sendCode(
    @Body({ schema: sendCodeRequestSchema }) { email }: SendCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.signInService.sendCode(email, ipAddress);
  }

  @Post('verify')
  @Public()
  @JsonResponse(signInResultSchema)
  verifyCode(@Body({ schema: verifyCodeRequestSchema }) { email, code }: VerifyCodeRequest): Promise<SignInResult> {
    return this.signInService.verifyCode(email, code);
  }

  @Delete('session')
  @SignedIn()
  @EmptyResponse()
  deleteSession(@CurrentSession() session: Session): Promise<void> {
    return this.sessionsService.deleteSession(session.id);
  }
}
