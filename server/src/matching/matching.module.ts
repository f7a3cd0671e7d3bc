import { Module } from '@nestjs/common';
import { QueueModule } from '../queue/queue.module.js';
import { JobIndexService } from './job-index.service.js';

@Module({ imports: [QueueModule], providers: [JobIndexService], exports: [JobIndexService] })
export class MatchingModule {}
