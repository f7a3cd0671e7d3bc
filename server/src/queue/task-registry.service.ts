import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import type { TaskList } from 'graphile-worker';
import pTimeout from 'p-timeout';
import { formatErrorForLog } from '../common/errors.js';
import { type TaskDefinition, TaskHandler } from './task-definition.js';

export const TASK_TIMEOUT_MS = 50_000;

export interface RegisteredTask {
  definition: TaskDefinition;
  execute: (payload: unknown) => Promise<void>;
}

/** Finds the methods that are marked with `@TaskHandler`. */
@Injectable()
export class TaskRegistryService {
  constructor(
    private readonly discoveryService: DiscoveryService,
    private readonly metadataScanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  listTasks(): RegisteredTask[] {
    return this.discoveryService
      .getProviders()
      .flatMap(({ instance }: { instance: unknown }) => (instance instanceof Object ? this.findTasks(instance) : []));
  }

  private findTasks(provider: object): RegisteredTask[] {
    return this.metadataScanner.getAllMethodNames(Reflect.getPrototypeOf(provider)).flatMap((methodName) => {
      const method: unknown = Reflect.get(provider, methodName);
      if (typeof method !== 'function') {
        return [];
      }

      const definition: TaskDefinition | undefined = this.reflector.get(TaskHandler, method);
      return definition ? [createTask(definition, (payload) => method.call(provider, payload))] : [];
    });
  }
}

export function toTaskList(tasks: RegisteredTask[]): TaskList {
  return Object.fromEntries(tasks.map(({ definition, execute }) => [definition.name, execute]));
}

function createTask(definition: TaskDefinition, handler: (payload: unknown) => unknown): RegisteredTask {
  return {
    definition,
    async execute(payload) {
      const result = Promise.resolve(handler(definition.payloadSchema.parse(payload)));
      await pTimeout(result, { milliseconds: TASK_TIMEOUT_MS }).catch((error: unknown) => {
        // The queue stores and logs the message, so it must not contain personal data.
        throw new Error(formatErrorForLog(error));
      });
    },
  };
}
