import { Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { Public } from '../common/access.decorators.js';
import { compileHtmlTemplate, renderMessagePage } from '../common/html-layout.js';
import { NotificationSettingsService } from './notification-settings.service.js';

const renderConfirmationPage = compileHtmlTemplate(`
<p style="margin:0 0 20px">Matching jobs will still appear in the app's inbox.</p>
<form method="post"><button style="{{> buttonStyle}}">Unsubscribe</button></form>`);

@Controller('unsubscribe/:token')
@Public()
@ApiProduces('text/html')
export class UnsubscribeController {
  constructor(private readonly notificationSettingsService: NotificationSettingsService) {}

  /** Changes nothing, because mail scanners open the links in a message. */
  @Get()
  async getUnsubscribePage(@Param('token') token: string): Promise<string> {
    await this.notificationSettingsService.verifyUnsubscribeToken(token);
    return renderConfirmationPage({ title: 'Stop job alert e-mails?' });
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  async disableAlertEmails(@Param('token') token: string): Promise<string> {
    const userId = await this.notificationSettingsService.verifyUnsubscribeToken(token);
    await this.notificationSettingsService.updateSettings(userId, { alertEmails: false });
    return renderMessagePage({
      title: 'You are unsubscribed',
      message: 'To get job alerts by e-mail again, open Profile, then Notifications, in the app.',
    });
  }
}
