import type { Writable } from 'node:stream';
import type { DynamicModule, NestApplicationOptions } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { type Adapters, AdaptersModule } from './adapters.module.js';
import { AppModule } from './app.module.js';
import { createRequestLogger } from './common/request-logger.js';
import type { Environment } from './config/environment.js';

const MAX_JSON_BODY_SIZE = '100kb';

interface ApplicationOptions {
  environment: Environment;
  adapters: Adapters;
  logger: NestApplicationOptions['logger'];
  /** Receives one JSON line for each request. */
  requestLog?: Writable;
  extraModules?: DynamicModule[];
}

/** Builds the HTTP application. The caller starts listening, and starts the workers of `TaskRunnerService`. */
export async function createApplication(options: ApplicationOptions): Promise<NestExpressApplication> {
  const { environment, adapters, logger, requestLog, extraModules = [] } = options;
  const rootModule: DynamicModule = {
    module: AppModule,
    imports: [
      ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, skipProcessEnv: true, load: [() => environment] }),
      AdaptersModule.register(adapters),
      ...extraModules,
    ],
  };
  const application = await NestFactory.create<NestExpressApplication>(rootModule, {
    logger,
    bodyParser: false,
    abortOnError: false,
  });

  if (requestLog) {
    application.use(createRequestLogger(requestLog));
  }
  application.set('trust proxy', environment.TRUST_PROXY);
  // The pages load no subresources, and the directive would post the unsubscribe form to https when PUBLIC_URL is http.
  application.useSecurityHeaders({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  application.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  return application;
}
