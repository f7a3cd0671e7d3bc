import { type DynamicModule, Module } from '@nestjs/common';
import { Disk } from 'flydrive';
import { Clock } from './common/clock.js';
import { Mailer } from './mail/mailer.js';
import { ReceiptVerifier } from './membership/receipt-verifier.js';
import { PushSender } from './notifications/push-sender.js';

/** The application's connections to other systems. Each entry point passes its own. */
export interface Adapters {
  clock: Clock;
  disk: Disk;
  mailer: Mailer;
  /** Without it, pushes are recorded as unsent. */
  pushSender?: PushSender;
  /** Without it, every receipt is refused. */
  receiptVerifier?: ReceiptVerifier;
}

@Module({})
export class AdaptersModule {
  static register(adapters: Adapters): DynamicModule {
    const providers = [
      { provide: Clock, useValue: adapters.clock },
      { provide: Disk, useValue: adapters.disk },
      { provide: Mailer, useValue: adapters.mailer },
      { provide: PushSender, useValue: adapters.pushSender },
      { provide: ReceiptVerifier, useValue: adapters.receiptVerifier },
    ].filter(({ useValue }) => useValue !== undefined);
    return { module: AdaptersModule, global: true, providers, exports: providers };
  }
}
