import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import { type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../common/route.decorators.js';
import {
  type Alert,
  type AlertList,
  alertListSchema,
  alertSchema,
  type SaveAlertRequest,
  saveAlertRequestSchema,
} from './alerts.schemas.js';
import { AlertsService } from './alerts.service.js';

@Controller('alerts')
@Roles('seeker')
export class AlertsController {
  constructor(private readonly alertsService: AlertsService) {}

  @Get()
  @JsonResponse(alertListSchema)
  listAlerts(
    @CurrentUserId() seekerId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<AlertList> {
    return this.alertsService.listAlerts(seekerId, query);
  }

  @Post()
  @JsonResponse(alertSchema, HttpStatus.CREATED)
  createAlert(
    @CurrentUserId() seekerId: string,
    @Body({ schema: saveAlertRequestSchema }) fields: SaveAlertRequest,
  ): Promise<Alert> {
    return this.alertsService.createAlert(seekerId, fields);
  }

  @Patch(':id')
  @JsonResponse(alertSchema)
  updateAlert(
    @CurrentUserId() seekerId: string,
    @IdParam() alertId: string,
    @Body({ schema: saveAlertRequestSchema }) changes: SaveAlertRequest,
  ): Promise<Alert> {
    return this.alertsService.updateAlert(seekerId, alertId, changes);
  }

  @Delete(':id')
  @EmptyResponse()
  deleteAlert(@CurrentUserId() seekerId: string, @IdParam() alertId: string): Promise<void> {
    return this.alertsService.deleteAlert(seekerId, alertId);
  }
}
