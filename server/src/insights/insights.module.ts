import { Module } from '@nestjs/common';
import { ProfilesModule } from '../profiles/profiles.module.js';
import { InsightsController } from './insights.controller.js';
import { InsightsService } from './insights.service.js';

@Module({ imports: [ProfilesModule], controllers: [InsightsController], providers: [InsightsService] })
export class InsightsModule {}
