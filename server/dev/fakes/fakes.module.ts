import { type DynamicModule, Module } from '@nestjs/common';
import { ConsoleMailer } from './console-mailer.js';
import { FakePushSender } from './fake-push-sender.js';
import { FakesController } from './fakes.controller.js';

@Module({ controllers: [FakesController] })
export class FakesModule {
  static register(mailer: ConsoleMailer, pushSender: FakePushSender): DynamicModule {
    return {
      module: FakesModule,
      providers: [
        { provide: ConsoleMailer, useValue: mailer },
        { provide: FakePushSender, useValue: pushSender },
      ],
    };
  }
}
