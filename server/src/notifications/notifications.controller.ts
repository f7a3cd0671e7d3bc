import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { CurrentSession, CurrentUserId, Roles, type Session, SignedIn } from '../common/access.decorators.js';
import { type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../common/route.decorators.js';
import { type MatchedJobPage, matchedJobPageSchema } from '../jobs/jobs.schemas.js';
import { DevicesService } from './devices.service.js';
import { InboxService } from './inbox.service.js';
import {
  type MarkReadRequest,
  markReadRequestSchema,
  type NotificationPage,
  notificationPageSchema,
  type RegisterDeviceRequest,
  registerDeviceRequestSchema,
} from './notifications.schemas.js';

@Controller()
@SignedIn()
export class NotificationsController {
  constructor(
    private readonly devicesService: DevicesService,
    private readonly inboxService: InboxService,
  ) {}

  @Put('devices')
  @EmptyResponse()
  registerDevice(
    @CurrentSession() session: Session,
    @Body({ schema: registerDeviceRequestSchema }) device: RegisterDeviceRequest,
  ): Promise<void> {
    return this.devicesService.registerDevice(session.id, device);
  }

  @Get('notifications')
  @JsonResponse(notificationPageSchema)
  listNotifications(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<NotificationPage> {
    return this.inboxService.listNotifications(userId, query);
  }

  @Post('notifications/read')
  @EmptyResponse()
  markNotificationsRead(
    @CurrentUserId() userId: string,
    @Body({ schema: markReadRequestSchema }) { notificationIds }: MarkReadRequest,
  ): Promise<void> {
    return this.inboxService.markRead(userId, notificationIds);
  }

  @Get('notifications/:id/jobs')
  @Roles('seeker')
  @JsonResponse(matchedJobPageSchema)
  listDigestJobs(@CurrentUserId() seekerId: string, @IdParam() notificationId: string): Promise<MatchedJobPage> {
    return this.inboxService.listDigestJobs(seekerId, notificationId);
  }
}
