import { type INestApplication, Logger } from '@nestjs/common';
import { getErrorCode } from './common/errors.js';
import { ConfigurationError } from './config/configuration-error.js';
import { TaskRunnerService } from './queue/task-runner.service.js';

/** Serves requests and runs tasks until SIGINT or SIGTERM, which let both finish the work in progress. */
export async function startApplication(application: INestApplication, port: number): Promise<void> {
  application.enableShutdownHooks();
  await application.listen(port).catch((error: unknown) => {
    throw new ConfigurationError(`Cannot listen on PORT ${port}: ${getErrorCode(error) ?? String(error)}`);
  });
  application.get(TaskRunnerService).startWorkers();
  Logger.log(`Listening on port ${new URL(await application.getUrl()).port}`, 'Server');
}
