import { writeFile } from 'node:fs/promises';
import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { Disk } from 'flydrive';
import { AppModule } from '../app.module.js';
import { Clock } from '../common/clock.js';
import { Mailer } from '../mail/mailer.js';

const EXTERNAL_TOKENS = [Clock, ConfigService, Disk, Mailer];

/** Preview mode resolves the dependency graph but instantiates nothing, so the tokens need no real values. */
@Global()
@Module({
  imports: [AppModule],
  providers: EXTERNAL_TOKENS.map((token) => ({ provide: token, useValue: {} })),
  exports: EXTERNAL_TOKENS,
})
class PreviewModule {}

const application = await NestFactory.create(PreviewModule, { preview: true, logger: ['error'] });
const baseDocument = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Mauka API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .build();
const document = SwaggerModule.createDocument(application, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
