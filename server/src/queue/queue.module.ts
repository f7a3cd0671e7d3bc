import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { TaskQueueService } from './task-queue.service.js';
import { TaskRegistryService } from './task-registry.service.js';
import { TaskRunnerService } from './task-runner.service.js';

@Module({
  imports: [DiscoveryModule],
  providers: [TaskQueueService, TaskRegistryService, TaskRunnerService],
  exports: [TaskQueueService],
})
export class QueueModule {}
