import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentUser, SignedIn } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { NotificationSettingsService } from './notification-settings.service.js';
import {
  type NotificationSettings,
  notificationSettingsSchema,
  updateNotificationSettingsRequestSchema,
} from './notifications.schemas.js';

@Controller('account/notification-settings')
@SignedIn()
export class NotificationSettingsController {
  constructor(private readonly notificationSettingsService: NotificationSettingsService) {}

  @Get()
  @JsonResponse(notificationSettingsSchema)
  getNotificationSettings(@CurrentUser() user: UserRow): NotificationSettings {
    return user;
  }

  @Put()
  @JsonResponse(notificationSettingsSchema)
  async updateNotificationSettings(
    @CurrentUser() user: UserRow,
    @Body({ schema: updateNotificationSettingsRequestSchema }) changes: Partial<NotificationSettings>,
  ): Promise<NotificationSettings> {
    await this.notificationSettingsService.updateSettings(user.id, changes);
    return { ...user, ...changes };
  }
}
