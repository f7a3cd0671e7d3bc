import { Module } from '@nestjs/common';
import { JobIndexService } from './job-index.service.js';

@Module({ providers: [JobIndexService], exports: [JobIndexService] })
export class MatchingModule {}
