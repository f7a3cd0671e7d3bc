import { Controller, Get, Post, Query } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../../src/common/access.decorators.js';
import type { MailMessage } from '../../src/mail/mailer.js';
import { ConsoleMailer } from './console-mailer.js';
import { FakePushSender, type SentPush } from './fake-push-sender.js';

/** Lets the app's dev entry and the end-to-end tests read what the fakes have recorded. */
@Controller('dev')
@Public()
@SkipThrottle()
export class FakesController {
  constructor(
    private readonly mailer: ConsoleMailer,
    private readonly pushSender: FakePushSender,
  ) {}

  @Get('mails')
  listMails(@Query('to') recipient: string): MailMessage[] {
    return this.mailer.sentMails.filter(({ to }) => to === recipient);
  }

  @Post('pushes/dequeue')
  dequeuePushes(@Query('token') token: string): SentPush[] {
    return this.pushSender.dequeuePushes(token);
  }
}
