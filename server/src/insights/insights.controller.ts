import { Controller, Get } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import { type Insights, insightsSchema } from './insights.schemas.js';
import { InsightsService } from './insights.service.js';

@Controller('insights')
@Roles('seeker')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  @Get()
  @JsonResponse(insightsSchema)
  getInsights(@CurrentUserId() seekerId: string): Promise<Insights> {
    return this.insightsService.getInsights(seekerId);
  }
}
