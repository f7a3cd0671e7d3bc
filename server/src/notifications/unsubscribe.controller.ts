import { Controller, Get, HttpStatus, Param, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Public } from '../common/access.decorators.js';
import { compileHtmlTemplate, renderMessagePage } from '../common/html-layout.js';
import { RawResponse } from '../common/route.decorators.js';
import { NotificationSettingsService } from './notification-settings.service.js';

const SETTINGS_INSTRUCTION = 'open Profile, then Notifications, in the app';

const renderConfirmationPage = compileHtmlTemplate(`
<p style="margin:0 0 20px">Matching jobs will still appear in the app's inbox.</p>
<form method="post"><button style="{{> buttonStyle}}">Unsubscribe</button></form>`);

@Controller('unsubscribe/:token')
@Public()
export class UnsubscribeController {
  constructor(private readonly notificationSettingsService: NotificationSettingsService) {}

  /** Changes nothing, because mail scanners open the links in a message. */
  @Get()
  @RawResponse('text/html')
  async getUnsubscribePage(
    @Param('token') token: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const userId = await this.notificationSettingsService.verifyUnsubscribeToken(token);
    return userId ? renderConfirmationPage({ title: 'Stop job alert e-mails?' }) : renderInvalidLinkPage(response);
  }

  @Post()
  @RawResponse('text/html')
  async disableAlertEmails(
    @Param('token') token: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const userId = await this.notificationSettingsService.verifyUnsubscribeToken(token);
    if (!userId) {
      return renderInvalidLinkPage(response);
    }

    await this.notificationSettingsService.updateSettings(userId, { alertEmails: false });
    return renderMessagePage({
      title: 'You are unsubscribed',
      message: `To get job alerts by e-mail again, ${SETTINGS_INSTRUCTION}.`,
    });
  }
}

function renderInvalidLinkPage(response: Response): string {
  response.status(HttpStatus.NOT_FOUND);
  return renderMessagePage({
    title: 'This link is not valid',
    message: `To stop job alert e-mails, ${SETTINGS_INSTRUCTION}.`,
  });
}
